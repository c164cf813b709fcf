export { commonText } from './common';
export { wordIssue } from './issues';
export { LanguageContext, useDates, useLanguage, useText } from './language';
export { wordRefusal } from './refusals';
