export * from './AboutCard';
export * from './AppearancePicker';
export * from './DeviceNameCard';
export * from './RenameSheet';
