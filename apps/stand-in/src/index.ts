export * from './customer';
export * from './listen';
