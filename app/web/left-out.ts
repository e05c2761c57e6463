// Stands in for the parts of libraries that vite.config.mts keeps from browsers.
export default undefined;
