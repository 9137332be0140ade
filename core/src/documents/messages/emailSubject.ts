import type {Settings} from '../../domain/records/records';

/** What the email is about, and whom it is from. */
export function emailSubject(topic: string, {businessName}: Settings): string {
  const sender = businessName?.trim();
  return sender ? `${topic} – ${sender}` : topic;
}
