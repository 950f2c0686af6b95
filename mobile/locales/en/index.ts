import { account } from './account';
import { chat } from './chat';
import { common } from './common';
import { drive } from './drive';
import { errors } from './errors';
import { hubs } from './hubs';
import { preview } from './preview';
import { scan } from './scan';
import { search } from './search';
import { sharing } from './sharing';
import { uploads } from './uploads';

export const en = {
  account,
  chat,
  common,
  drive,
  errors,
  hubs,
  preview,
  scan,
  search,
  sharing,
  uploads,
};
