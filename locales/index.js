// One namespace a subject. Every file in en/ has a twin with the same keys in th/.
const NAMESPACES = {
  autoSize: { en: require('./en/autoSize.json'), th: require('./th/autoSize.json') },
  assistant: { en: require('./en/assistant.json'), th: require('./th/assistant.json') },
  auth: { en: require('./en/auth.json'), th: require('./th/auth.json') },
  boq: { en: require('./en/boq.json'), th: require('./th/boq.json') },
  calculation: { en: require('./en/calculation.json'), th: require('./th/calculation.json') },
  cellular: { en: require('./en/cellular.json'), th: require('./th/cellular.json') },
  common: { en: require('./en/common.json'), th: require('./th/common.json') },
  drawing: { en: require('./en/drawing.json'), th: require('./th/drawing.json') },
  foundation: { en: require('./en/foundation.json'), th: require('./th/foundation.json') },
  house: { en: require('./en/house.json'), th: require('./th/house.json') },
  peb: { en: require('./en/peb.json'), th: require('./th/peb.json') },
  plan: { en: require('./en/plan.json'), th: require('./th/plan.json') },
  projects: { en: require('./en/projects.json'), th: require('./th/projects.json') },
  report: { en: require('./en/report.json'), th: require('./th/report.json') },
  settings: { en: require('./en/settings.json'), th: require('./th/settings.json') },
  simple: { en: require('./en/simple.json'), th: require('./th/simple.json') },
  steel: { en: require('./en/steel.json'), th: require('./th/steel.json') },
  sync: { en: require('./en/sync.json'), th: require('./th/sync.json') },
  truss: { en: require('./en/truss.json'), th: require('./th/truss.json') },
};

function selectLanguage(language) {
  return Object.fromEntries(Object.entries(NAMESPACES).map(([name, namespace]) => [name, namespace[language]]));
}

export const resources = { en: selectLanguage('en'), th: selectLanguage('th') };
