export const CHANNEL_ICONS = {
  whatsapp: 'whatsapp',
  sms: 'message-text-outline',
  email: 'email-outline',
} as const;
