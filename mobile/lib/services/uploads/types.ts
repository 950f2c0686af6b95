export type UploadServices = object;
