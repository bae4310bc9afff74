export const PASSWORD = 'demo-password';
export const REGISTRAR = 'registrar@example.org';
export const SECOND_REGISTRAR = 'registrar2@example.org';
export const SUPERVISOR = 'supervisor@example.org';
