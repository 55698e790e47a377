export * from './errors';
export * from './generated';
export { generatedApi as api } from './generated';
export * from './pagination';
export * from './queryState';
