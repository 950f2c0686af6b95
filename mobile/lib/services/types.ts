import type { ServerConnection } from '@/lib/api/client';

import type { AccountServices } from './account/types';
import type { ScanServices } from './scan/types';
import type { SystemServices } from './system/types';
import type { UploadServices } from './uploads/types';
import type { ViewerServices } from './viewer/types';

/** Everything that the app needs from the device. An entry point hands it to `registerApp`. */
export type Services = ServerConnection &
  SystemServices &
  AccountServices &
  UploadServices &
  ViewerServices &
  ScanServices;
