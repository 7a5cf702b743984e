import { exportNativeBundles } from './expo-export';

const APP_MODULE = '/src/App.tsx';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;

for (const { platform, sizeMb, modulePaths } of exportNativeBundles('dist')) {
  console.log(
    `${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode, ${modulePaths.length} modules`,
  );

  if (!modulePaths.includes(APP_MODULE)) {
    throw new Error(
      `source map of platform=${platform} does not list ${APP_MODULE}; its path format has changed`,
    );
  }
  const developmentModules = modulePaths.filter((modulePath) =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  if (developmentModules.length > 0) {
    throw new Error(
      `bundle of platform=${platform} contains development modules: ${developmentModules.join(', ')}`,
    );
  }
}
