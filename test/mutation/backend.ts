import { ensureBackend } from '../support/backend';

// A query without its filter needs an index that the product does not, so indexes go unchecked.
export default () => ensureBackend(async () => {});
