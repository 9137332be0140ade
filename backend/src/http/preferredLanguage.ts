import {LANGUAGES, type Language} from '@ustapad/core/domain/records/records';
import type {FastifyRequest} from 'fastify';

export function preferredLanguage({headers}: FastifyRequest): Language {
  const preferred = headers['accept-language']?.slice(0, 2).toLowerCase();
  return LANGUAGES.find(language => language === preferred) ?? 'en';
}
