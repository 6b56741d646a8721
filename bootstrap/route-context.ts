/** Only Metro implements `require.context`, so Jest replaces this module. */
export const routeContext = require.context('../app', true, /\.tsx$/);
