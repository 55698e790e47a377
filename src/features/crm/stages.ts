import type { Lead } from '@/api';

export type Stage = Lead['stage'];

export const STAGES: Stage[] = ['new', 'contacted', 'quoted', 'won', 'lost'];
