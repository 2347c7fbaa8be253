export const DRIVE_PORT = 8083;
