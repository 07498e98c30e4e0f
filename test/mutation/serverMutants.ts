import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { addNamed, onOneLine, sourcesIn } from './sources';

const files = [
  ...['functions/src', 'functions/connectors', 'domain/contracts'].flatMap(sourcesIn),
  ...['access', 'chat', 'doors', 'passes', 'votes'].map((name) => `domain/${name}.ts`),
];

const widerCallers = { manager: 'office', office: 'staff', signedIn: 'anyone' };

/** Refusals that say "not you". Whatever leads to one of these is a check. */
const denial =
  /refuse\('(signedOut|notAllowed|notFound|ownApplication|wrongInviteCode|wrongCode|codeExpired|notANeighbour|notAColleague|doorNotYours|doorOutOfUse|passRevoked|notWaiting|mixedMerchants|lastManager|ticketArchived|tooLateToTakeBack|voteNotOpen)'/;

/** So are these conditions, wherever they stand. The first kind admit by being true. */
const admitting = [
  /^\S*((estate|owner|ticket)Id|ownerPhone|codeHash|signature|file\.purpose) === (?!null|signatures)/,
  /^(hasRole|opensFor|seesRoll|coversBuilding|\w+\.(memberIds|doorIds)\.includes)\(/,
  /^(buildings\.(includes\(room|length > 0)|door\.inUse$|home\.since <=|homeIn\(.* !== undefined)/,
  /^(file\??\.(state|forgetAt) |duty (=== '|!== null)|\S+ !== (approverId|userId)$)|\)\.duty === /,
];
const barring = [
  /^\S*(\.(estate|payer)Id|'webhook-id'\]|relation) !== /,
  /^(home\.since >|pass\.revokedAt !==|sentAway$|exclusion$)|> scanLifeMs$/,
];

/** And so is each call of these. `switches.ts` has their lenient twins. */
const checkers =
  /^(foundIn|boughtBy|soldBy|verify|auth\.verifyIdToken|redeemCode|refuseIfLastManager|checkBuildings)$/;

/** The refusals after `??` that deny. The others there say that something does not exist. */
const orElse = /^refuse\('(signedOut|lastManager)'/;

const kind = ts.SyntaxKind;
const operatorOf = (node) => (ts.isBinaryExpression(node) ? node.operatorToken.getText() : '');
const isNot = (node) => ts.isPrefixUnaryExpression(node) && node.operator === kind.ExclamationToken;
const isLogic = (node) =>
  /^(&&|\|\|)$/.test(operatorOf(node)) || isNot(node) || ts.isParenthesizedExpression(node);
const isComparison = (node) => /^([!=]==|[<>]=?)$/.test(operatorOf(node));
const denies = (branch) => denial.test(branch.getText()) && !/\bif\b/.test(branch.getText());

/** The value with which a condition leads away from a denial, if it guards one. */
function valuePastDenial(node) {
  const { parent } = node;
  if (isLogic(parent)) {
    const outer = valuePastDenial(parent);
    return outer !== undefined && isNot(parent) ? !outer : outer;
  }
  if (ts.isIfStatement(parent) && denies(parent.thenStatement)) return false;
  if (parent.condition === node && denies(parent.whenFalse ?? parent)) return true;
}

/** The value with which the smallest part of a condition lets anyone through, if it is a check. */
function lenientValue(node) {
  const { parent } = node;
  if (isLogic(node) || !ts.isExpression(node)) return undefined;
  const decides = ts.isIfStatement(parent) || parent.condition === node || isLogic(parent);
  const guarding = decides ? valuePastDenial(node) : undefined;
  if (guarding !== undefined) return guarding;
  if (!decides && !isComparison(node) && !/^hasRole\(/.test(node.getText())) return undefined;
  const matches = (pattern) => pattern.test(node.getText());
  return admitting.some(matches) || (barring.some(matches) ? false : undefined);
}

/** The outermost declaration around a node, or in a contract its operation. */
function placeOf(node, file) {
  const named = [];
  for (let above = node.parent; above; above = above.parent) {
    if (above.name && !ts.isPropertyAccessExpression(above)) named.push(above.name.getText());
  }
  const name = file.includes('contracts') ? named[0] : named.at(-1);
  return `${file.replace(/^functions\/(src\/)?|\.ts$/g, '')} ${name}`;
}

/** A source file with each check behind a switch of `switches.ts`, and the mutants that those make. */
function mutateSource(file) {
  const source = ts.createSourceFile(
    file,
    readFileSync(file, 'utf8'),
    ts.ScriptTarget.Latest,
    true,
  );
  const mutants = [];

  function behindSwitch(node, code) {
    const name = (change, before = node) =>
      JSON.stringify(
        addNamed(mutants, `${placeOf(node, file)}: ${onOneLine(before.getText())} → ${change}`),
      );
    const { parent } = node;
    const isCalled = parent?.expression === node && ts.isCallExpression(parent);

    const [, who] = (ts.isPropertyAssignment(node) && /^who: '(\w+)'$/.exec(code)) || [];
    if (who && who !== 'anyone') {
      const wider = widerCallers[who] ?? 'signedIn';
      return `get who() { return mutation.value(${name(wider)}, '${who}', '${wider}'); }`;
    }
    if (isCalled && checkers.test(code)) {
      const call = code.replace(/^(\w+)\..*/, '$&.bind($1)');
      return `mutation.checker(${name('unchecked', parent)}, '${code}', ${call})`;
    }
    if (
      isCalled &&
      node.name?.text === 'where' &&
      /^(estate|household)Id$/.test(parent.arguments[0].text)
    ) {
      return `mutation.filter(${name('unfiltered', parent.arguments[0])}, ${code.replace(/\s*\.where$/, '')})`;
    }
    if (isCalled && operatorOf(parent.parent) === '??' && orElse.test(parent.getText())) {
      return `mutation.checker(${name('unchecked', parent)}, 'refuse', refuse)`;
    }
    const value = file.includes('contracts') ? undefined : lenientValue(node);
    return value === undefined ? code : `mutation.condition(${name(value)}, ${code}, ${value})`;
  }

  function rewrite(node) {
    let [code, at] = ['', node.getStart()];
    node.forEachChild((child) => {
      code += source.text.slice(at, child.getStart()) + rewrite(child);
      at = child.end;
    });
    return behindSwitch(node, code + source.text.slice(at, node.end));
  }
  return { code: rewrite(source), mutants };
}

export const serverMutants = () => files.flatMap((file) => mutateSource(file).mutants);

/** Rewrites the server's modules as Vitest loads them, so that no file on the disk changes. */
export const looseningChecks = {
  name: 'loosening-checks',
  load(id) {
    const file = path.relative('.', id);
    return files.includes(file) ? mutateSource(file).code : null;
  },
};
