declare module 'moment/locale/vi';
