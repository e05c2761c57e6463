export * from './change.util';
export * from './display.util';
export * from './held-pass.util';
export * from './holder.util';
export * from './renewal.util';
export * from './run.util';
export * from './school.util';
export * from './succession.util';
export type * from './pass.type';
