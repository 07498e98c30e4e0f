import { contracts } from '../../../domain/contracts';
import { ownWords } from './reach';

const operations = Object.entries(contracts).flatMap(([area, contract]) =>
  Object.keys(contract).map((name) => `${area}.${name}`),
);

/** A reporter that lists what a rough run never tried. */
export default class Unreached {
  reached = { called: new Set(), offered: new Set(), tapped: new Set() };

  onTestEnd(_, { annotations }) {
    for (const { type, description } of annotations) this.reached[type]?.add(description);
  }

  onEnd() {
    const { called, offered, tapped } = this.reached;
    function list(title, names) {
      console.log(`\n${title}: ${[...new Set(names)].sort().join(' | ') || 'none'}`);
    }
    if (called.size > 0)
      list(
        'Operations never called',
        operations.filter((name) => !called.has(name)),
      );
    // Buttons that are named after data would fill the list.
    const untapped = ownWords.filter((name) => offered.has(name) && !tapped.has(name));
    if (offered.size > 0) list('Buttons seen and never tapped', untapped);
  }
}
