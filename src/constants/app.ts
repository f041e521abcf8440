export const APP_NAME = 'Skyraster';
