import {LANGUAGES} from '../../domain/records/records';
import {translatorFor} from '../../i18n/i18n';
import {html} from '../print/html';
import {pageHtml} from './pageHtml';

/** Why a statement is not shown. It is in every language, so that it tells nothing of whose link this was. */
export function noticePage(notice: 'gone' | 'busy'): string {
  const english = translatorFor('en');
  return pageHtml({
    language: 'en',
    title: english('common.appName'),
    description: english(`statementLink.${notice}.title`),
    content: LANGUAGES.map(language => {
      const t = translatorFor(language);
      return html`<section lang="${language}">
        <h1>${t(`statementLink.${notice}.title`)}</h1>
        <p class="detail">${t(`statementLink.${notice}.message`)}</p>
      </section>`;
    }),
  });
}
