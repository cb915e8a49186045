export { chooseOptions, occasionalNote, pick } from './appetite';
export * from './customer';
export * from './listen';
export * from './visit';
