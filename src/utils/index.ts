export * from './async';
export * from './displayName';
export * from './format';
export * from './historySections';
export * from './mediaType';
export * from './paths';
export * from './text';
export * from './textLinks';
