import type { Schemas } from '@/lib/api/types';

export type Chat = Schemas['ChatResponse'];
export type Message = Schemas['MessageResponse'];
export type Citation = Schemas['CitationResponse'];
