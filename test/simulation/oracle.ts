import assert from 'node:assert/strict';

export const ABSENT = 'absent';
export const DELETED = 'deleted';

/**
 * Knows which values a key, such as one fare's amount, may end with, and nothing about stamps.
 * A write makes its value possible. Once it is shown as saved, the value that it replaced on that
 * phone is impossible. So only concurrent writes leave a choice.
 */
export function createOracle() {
  const expectations = new Map();

  function getExpectation(key) {
    if (!expectations.has(key))
      expectations.set(key, { written: [ABSENT], replaced: [], isOrdered: true });
    return expectations.get(key);
  }

  return {
    /** `write` never settles if the app is killed, and both values then remain possible. */
    async trackWrite(key, previousValue, value, write) {
      const { written, replaced } = getExpectation(key);
      written.push(value);
      await write.then(
        () => replaced.push(previousValue),
        () => written.splice(written.lastIndexOf(value), 1),
      );
    },
    /** Lets `key` end with any value that was written, though still not absent once saved. */
    allowAnyOrder: (key) => void (getExpectation(key).isOrdered = false),
    /** Makes each value that was written to `key` possible again. */
    forgetReplaced: (key) => void (getExpectation(key).replaced = []),
    ignoreKey: (key) => void (getExpectation(key).isIgnored = true),
    /** `actualValues` must hold every stored key, so that one that nobody wrote is found too. */
    assertValues(actualValues, countEvent) {
      const mismatches = [];
      for (const key of new Set([...expectations.keys(), ...actualValues.keys()])) {
        const { written, replaced, isOrdered, isIgnored } = getExpectation(key);
        if (isIgnored) continue;
        const expected = written.filter(
          (value) => !replaced.includes(value) || (!isOrdered && value !== ABSENT),
        );
        const actual = actualValues.get(key) ?? ABSENT;
        if (!expected.includes(actual))
          mismatches.push(`${key} is ${actual}, not ${expected.join(' or ')}`);
        if (replaced.length > 0) countEvent(`checked ${key.split(' ')[0]}`);
        if (expected.every((value) => value === DELETED)) countEvent('checked deletion');
      }
      assert.equal(mismatches.length, 0, mismatches.join('\n'));
    },
  };
}
