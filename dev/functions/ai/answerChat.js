import { findClause, listClauses } from '@saoek/engine';

const TEXTS = {
  en: {
    label: '**Development stand-in.** No model wrote this reply.',
    otherChecks: 'Other checks',
    stepFallback: 'The engine uses this value in the next steps.',
    related: 'These clauses are related to your question:',
    unrelated: 'No supported clause matches this question.',
    resize: 'The app searches for the lightest sections that pass.',
  },
  th: {
    label: '**ตัวแทนสำหรับการพัฒนา** คำตอบนี้ไม่ได้มาจากโมเดล AI',
    otherChecks: 'รายการตรวจสอบอื่น',
    stepFallback: 'ค่านี้ใช้ในขั้นตอนถัดไป',
    related: 'ข้อกำหนดที่เกี่ยวกับคำถามของคุณ:',
    unrelated: 'ไม่พบข้อกำหนดที่ตรงกับคำถามนี้',
    resize: 'แอปจะค้นหาหน้าตัดที่เบาที่สุดที่ผ่านการตรวจสอบ',
  },
};

const RESIZE_PATTERN = /light|econom|cheap|fix|เบา|ประหยัด|แก้/i;
const RELATED_CLAUSE_COUNT = 3;

function createBlock(type, text, stepId = null) {
  return { type, text, stepId };
}

function describeCheck({ title, ratio }) {
  return `${title}: **${ratio}**`;
}

function explainCalculation({ language, intent, question, calculation }) {
  const texts = TEXTS[language];
  const [governingCheck, ...otherChecks] = calculation.checks;
  const proposesResize = calculation.canResize && (!governingCheck.pass || RESIZE_PATTERN.test(question));
  const blocks = [
    createBlock('paragraph', calculation.verdict),
    createBlock('paragraph', describeCheck(governingCheck)),
  ];
  if (intent === 'explain') {
    const describeStep = ({ clause }) => findClause(clause ?? '')?.summary[language] ?? texts.stepFallback;
    blocks.push(
      ...governingCheck.steps.map((step) => createBlock('step', describeStep(step), step.id)),
      createBlock('heading', texts.otherChecks),
      ...otherChecks.map((check) => createBlock('bullet', describeCheck(check))),
    );
  }
  blocks.push(createBlock('paragraph', calculation.notes[0]));
  if (proposesResize) blocks.push(createBlock('paragraph', texts.resize));
  return { blocks, citations: [governingCheck.clause], proposesResize };
}

/** Ranks the clauses by the total length of the question's words that their summaries contain. */
function findRelatedClauses(question, language) {
  const segments = [...new Intl.Segmenter(language, { granularity: 'word' }).segment(question.toLowerCase())];
  const words = segments.map(({ segment }) => segment).filter((word) => word.length > (language === 'th' ? 1 : 3));
  const computeScore = ({ summary }) => words.filter((word) => summary[language].toLowerCase().includes(word)).join('');
  return listClauses()
    .map((clause) => ({ clause, score: computeScore(clause).length }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, RELATED_CLAUSE_COUNT)
    .map(({ clause }) => clause);
}

function answerFromClauses({ language, question }) {
  const clauses = findRelatedClauses(question, language);
  return {
    blocks: [
      createBlock('paragraph', TEXTS[language][clauses.length > 0 ? 'related' : 'unrelated']),
      ...clauses.map((clause) => createBlock('bullet', clause.summary[language])),
    ],
    citations: clauses.map((clause) => clause.id),
    proposesResize: false,
  };
}

/** Answers the chat task from the engine's steps and the clause registry, without a model. */
export function answerChat({ messages }) {
  const request = JSON.parse(messages.at(-1).content);
  const answer = request.calculation ? explainCalculation(request) : answerFromClauses(request);
  return { ...answer, blocks: [...answer.blocks, createBlock('paragraph', TEXTS[request.language].label)] };
}
