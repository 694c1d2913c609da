import account from './account.json';
import analyse from './analyse.json';
import coach from './coach.json';
import common from './common.json';
import generate from './generate.json';
import practice from './practice.json';
import review from './review.json';

export const en = {
  ...common,
  ...account,
  ...generate,
  ...analyse,
  ...coach,
  ...practice,
  ...review,
};
