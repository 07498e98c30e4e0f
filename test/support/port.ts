// Apart from `npm run dev`'s ports, so tests can run beside it.
process.env.TONGYUAN_PORT ??= '8500';
