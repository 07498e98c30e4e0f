import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  claimsOf,
  hasLostAccess,
  hasRole,
  homeIn,
  noAccess,
  withHome,
  withoutHome,
  withStanding,
} from '../../domain/access';
import {
  nameSpellings,
  parseBuilding,
  parseUnit,
  sortNaturally,
  splitAddress,
} from '../../domain/households';
import { inviteLink, payLink, readScan } from '../../domain/links';

test.each([
  ['3', '3'],
  ['３号楼', '3'],
  ['3 栋', '3'],
  ['3#', '3'],
  ['Building 3', '3'],
  ['a座', 'A'],
  ['东区A', '东区A'],
  ['栋', null],
  ['3/4', null],
  ['*', null],
])('building %j is %j', (text, building) => {
  expect(parseBuilding(text)).toBe(building);
});

test.each([
  ['1202室', '1202'],
  ['１－１２０２', '1-1202'],
  ['1单元1202', '1-1202'],
  ['Flat b05', 'B05'],
  ['', null],
  ['..', null],
])('unit %j is %j', (text, unit) => {
  expect(parseUnit(text)).toBe(unit);
});

test('a label that was read once reads as itself, so the form and the server agree', () => {
  const typed = fc.string({
    unit: fc.constantFrom(...'13aＢ -#号楼栋室', '单元', 'block', 'unit'),
    maxLength: 6,
  });
  fc.assert(
    fc.property(typed, fc.constantFrom(parseBuilding, parseUnit), (text, parse) => {
      const label = parse(text);
      expect(label && parse(label)).toBe(label);
    }),
  );
});

test('buildings sort as people count', () => {
  expect(sortNaturally(['10', 'A2', '2', 'A10', '1'])).toEqual(['1', '2', '10', 'A2', 'A10']);
});

test('the scanner reads our own codes and no others', () => {
  const server = 'https://estate.example/web';
  const invite = { estateId: 'e1', building: '东区A', unit: '1#2', code: 'ABCD2345' };
  expect(readScan(inviteLink(invite), server)).toEqual({ kind: 'invite', invite });
  expect(readScan(payLink(server, 'abc'), server)).toEqual({ kind: 'pay', token: 'abc' });
  expect(readScan(payLink('https://other.example', 'abc'), server)).toBeNull();
  expect(readScan('tongyuan://join?code=1', server)).toBeNull();
});

test('a role in one estate means nothing in another', () => {
  const home = {
    householdId: 'h',
    estateId: 'a',
    building: '1',
    unit: '101',
    relation: 'owner',
    since: 0,
    historyFrom: 0,
  };
  const access = withStanding(withHome(noAccess, home), 'b', { duty: 'clerk' });
  expect([
    hasRole(access, 'a', 'office'),
    hasRole(access, 'b', 'resident'),
    hasRole(access, 'b', 'office'),
  ]).toEqual([false, false, true]);
  expect(claimsOf(access)).toEqual({ role: 'staff', estateId: 'b' });
  expect([
    hasLostAccess(noAccess, access),
    hasLostAccess(access, withoutHome(access, 'h')),
  ]).toEqual([false, true]);
});

test("an id that names one of Object's own members grants nothing", () => {
  expect([hasRole(noAccess, 'constructor', 'staff'), homeIn(noAccess, 'constructor')]).toEqual([
    false,
    undefined,
  ]);
});

test.each([
  ['３栋1202', { building: '3', unit: '1202' }],
  ['Building 3, 12', { building: '3', unit: '12' }],
  ['3 1-1202', { building: '3', unit: '1-1202' }],
  ['1-1202', null],
  ['Flat 1202', null],
])('the search %j names the address %j', (text, address) => {
  expect(splitAddress(text)).toEqual(address);
});

test.each([
  [' 王国栋 ', ['王国栋']],
  ['买买提·艾力', ['买买提·艾力']],
  ['Lin', ['Lin']],
  ['anna  WANG', ['anna WANG', 'Anna Wang']],
  ['A1', []],
  ['３栋', []],
  ['#', []],
  ['', []],
])('a search for "%s" looks for the names %j', (text, names) => {
  expect(nameSpellings(text)).toEqual(names);
});
