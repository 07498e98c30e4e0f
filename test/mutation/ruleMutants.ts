import { readFileSync } from 'node:fs';
import { addNamed, onOneLine, sourcesIn } from './sources';

/** The document that names the mutant in force. */
export const switchPath = 'mutation/now';

const methodsOf = { read: ['get', 'list'], write: ['create', 'update', 'delete'] };

const widenings = [
  [/^isManager\(/, 'isOffice('],
  [/^isOffice\(/, 'isStaff('],
  [/^isMemberAt\(([^,]+),.*/s, 'isMember($1)'],
  [/^livesIn\(([^,]+),.*/s, 'isResident($1)'],
  ...["'guard'", "'clerk'", 'null'].map((duty) => [
    new RegExp(`^(hasDuty\\(\\w+, \\[)(?!.*${duty})`),
    `$1${duty}, `,
  ]),
];

/** Splits at an operator, except inside brackets and strings. */
function split(expression, operator) {
  const parts = [''];
  let depth = 0;
  for (const [token] of expression.matchAll(/'[^']*'|&&|\|\||./gs)) {
    if ('([{'.includes(token)) depth++;
    if (')]}'.includes(token)) depth--;
    if (depth === 0 && token === operator) parts.push('');
    else parts[parts.length - 1] += token;
  }
  return parts.map(onOneLine);
}

/** Gives each conjunct, and each call that has a wider twin, to `loosen`, for it to rewrite. */
function rewrite(expression, loosen) {
  const inner = (part) => rewrite(part, loosen);
  const [question, ...branches] = split(expression, '?');
  if (branches.length > 0) {
    const [yes, ...no] = split(branches.join('?'), ':');
    return `${question} ? ${inner(yes)} : ${inner(no.join(':'))}`;
  }
  const [disjuncts, conjuncts] = [split(expression, '||'), split(expression, '&&')];
  if (disjuncts.length > 1) return disjuncts.map(inner).join(' || ');
  if (conjuncts.length > 1)
    return conjuncts.map((part) => loosen(part, 'true', inner(part))).join(' && ');
  if (/^\(.*\)$/.test(question)) return `(${inner(question.slice(1, -1))})`;
  return widenings
    .filter(([call]) => call.test(question))
    .reduce((code, widening) => loosen(question, question.replace(...widening), code), question);
}

/** The paths of the collections that the server's code names. */
const serverCollections = () =>
  sourcesIn('functions/src').flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/collectionOf<[^(]*>\(\s*['`](.+?)['`]/g)].map(
      ([, path]) => path.replace(/\$\{/g, '{'),
    ),
  );

/**
 * Gives the mutants, and one ruleset that holds them all, since the emulator takes a second to load
 * each set. A mutant `bearsOn` the allows through which a test could notice it.
 */
export function mutateRules(original) {
  const [mutants, allows, bodies] = [[], [], new Map()];
  let [collection, functionName] = ['', ''];

  function switchFor(title, via) {
    addNamed(mutants, title, { via, index: mutants.length });
    return `loosened(${mutants.length - 1})`;
  }
  const loosenerFor = (place, via) => (before, after, code) =>
    `(${code} || (${switchFor(`${place}: ${before} → ${after}`, via)} && ${after}))`;

  function rewriteAllow(named, condition) {
    const methods = named.split(', ').flatMap((method) => methodsOf[method] ?? method);
    const allow = { collection, methods, condition };
    allows.push(allow);
    const place = `${collection}, ${named}`;
    const loosened = rewrite(condition, loosenerFor(place, allow));
    const forAll = switchFor(`${place}: ${condition} → true`, allow);
    const rule = `allow ${named}: if (${loosened}) || ${forAll};`;
    if (named !== 'get') return rule;
    const asList = switchFor(`${place}: get → read`, { collection, methods: ['list'] });
    return `${rule} allow list: if ${asList} && (${condition});`;
  }

  const statement =
    /match \S*?(\w+)\/[^/\s]+ \{|function (\w+)|allow ([\w, ]+): if ([^;]+);|(let|return) ([^;]+);/g;
  const rewritten = original
    .replace(/^\s*\/\/.*/gm, '')
    .replace(statement, (text, matched, declared, methods, condition, keyword, expression) => {
      collection = matched ?? collection;
      functionName = declared ?? functionName;
      if (condition) return rewriteAllow(methods, onOneLine(condition));
      if (keyword) bodies.set(functionName, `${bodies.get(functionName) ?? ''} ${expression}`);
      if (keyword !== 'return') return text;
      return `return ${rewrite(expression, loosenerFor(functionName, functionName))};`;
    });

  const opened = [...new Set(serverCollections())].flatMap((path) => {
    const id = path.split('/').at(-1);
    const allowed = allows.flatMap((allow) => (allow.collection === id ? allow.methods : []));
    return Object.values(methodsOf).flatMap((kind) => {
      const methods = kind.filter((method) => !allowed.includes(method));
      if (methods.length === 0) return [];
      const forAll = switchFor(`${id}: allow ${methods.join(', ')}`, { collection: id, methods });
      return `match /${path}/{id} { allow ${methods.join(', ')}: if ${forAll}; }`;
    });
  });

  const calls = (code, wanted) =>
    [...code.matchAll(/(\w+)\(/g)].some(
      ([, called]) => called === wanted || calls(bodies.get(called) ?? '', wanted),
    );
  const bearsOn = (via) =>
    typeof via === 'string' ? allows.filter(({ condition }) => calls(condition, via)) : [via];

  const preamble = `
    function loosened(index) {
      return get(/databases/$(database)/documents/${switchPath}).data.index == index;
    }
    ${opened.join('\n')}`;
  return {
    rules: rewritten.replace(/\/documents \{/, (opening) => opening + preamble),
    mutants: mutants.map((mutant) => ({ ...mutant, bearsOn: bearsOn(mutant.via) })),
  };
}
