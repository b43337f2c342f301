export * from './shareFile.native';
