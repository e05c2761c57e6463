export * from './change.util';
export * from './display.util';
export * from './holder.util';
export type * from './pass.type';
export * from './school.util';
export * from './succession.util';
