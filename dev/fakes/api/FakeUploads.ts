import type { Schemas } from '@/lib/api/types';

import type { FakeDrive } from './FakeDrive';
import type { FakeRouter } from './FakeRouter';

export class FakeUploads {
  constructor(
    readonly router: FakeRouter,
    readonly drive: FakeDrive,
    readonly user: Schemas['UserResponse'],
  ) {}
}
