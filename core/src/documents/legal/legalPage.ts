import {LEGAL_PAGES, legalPath, type LegalPage} from '../../contract/operator';
import {mailtoLink} from '../../domain/messages/messageLinks';
import {LANGUAGES, type Language} from '../../domain/records/records';
import {translatorFor} from '../../i18n/i18n';
import {html, type Html} from '../print/html';
import {pageHtml} from '../statementPage/pageHtml';
import {en} from './en';
import {LEGAL_CSS} from './legalStyles';
import {tr} from './tr';
import type {LegalText, ServerFacts} from './wording';

const WORDINGS = {en, tr};

export function legalPage(
  page: LegalPage,
  language: Language,
  facts: ServerFacts,
): string {
  const t = translatorFor(language);
  const {email} = facts.operator;
  const emailLink = email
    ? html`<a href="${mailtoLink(email)}">${email}</a>`
    : null;
  const {intro, sections} = WORDINGS[language]({...facts, emailLink}, t)[page];
  const title = t(`help.legal.${page}`);

  return pageHtml({
    language,
    title: `${title} · ${t('common.appName')}`,
    description: title,
    css: LEGAL_CSS,
    content: html`<header>
        <strong>${t('common.appName')}</strong>
        ${otherLanguages(page, language)}
      </header>
      <h1>${title}</h1>
      <p>${intro}</p>
      ${sections.map(sectionHtml)}
      <footer>${otherPages(page, language)}</footer>`,
  });
}

function sectionHtml({title, points}: LegalText['sections'][number]): Html {
  return html`<section>
    <h2>${title}</h2>
    <ul>
      ${points.map(point => point && html`<li>${point}</li>`)}
    </ul>
  </section>`;
}

function otherLanguages(page: LegalPage, language: Language): Html[] {
  const t = translatorFor(language);
  return LANGUAGES.filter(other => other !== language).map(other => {
    const name = t(`common.languages.${other}`);
    return html`<a lang="${other}" href="${legalPath(page, other)}"
      >${name}</a
    >`;
  });
}

function otherPages(page: LegalPage, language: Language): Html[] {
  const t = translatorFor(language);
  return LEGAL_PAGES.filter(other => other !== page).map(other => {
    const title = t(`help.legal.${other}`);
    return html`<a href="${legalPath(other, language)}">${title}</a>`;
  });
}
