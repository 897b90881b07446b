export * from './clock';
export * from './files';
export * from './World';
