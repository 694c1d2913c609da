import account from './account.json';
import analyse from './analyse.json';
import common from './common.json';
import generate from './generate.json';
import review from './review.json';

export const en = {
  ...common,
  ...account,
  ...generate,
  ...analyse,
  ...review,
};
