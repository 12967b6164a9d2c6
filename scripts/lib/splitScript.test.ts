import { runInNewContext } from 'node:vm';
import { expect, it } from 'vitest';
import { splitScript } from './splitScript.mjs';

const SCRIPT = [
  '__d(function(){return`main\nover two lines`},0,[1,2,null]);',
  '__d(function(){return"early"},1,{"0":3,"1":9,"paths":{"9":"/later.js"}});',
  '__d(function(){return"screen"},2,[3]);',
  '__d(function(){return"shared"},3,[1]);',
  '__r(1);',
  '__r(0);',
].join('\n');

function play(piece) {
  const log = [];
  runInNewContext(piece, { __d: (module) => log.push(module()), __r: (id) => log.push(`run ${id}`) });
  return log;
}

it('runs the early module with its imports first, and the main one after every other piece', () => {
  expect(splitScript(SCRIPT, 2).map(play)).toEqual([
    ['early', 'shared', 'run 1'],
    ['main\nover two lines'],
    ['screen', 'run 0'],
  ]);
});
