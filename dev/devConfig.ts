import type { AppConfig } from '@/services/readSettings';

export const DEV_CONFIG: AppConfig = { supportEmail: 'help@inkgrove.example' };
