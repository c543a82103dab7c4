import { createTestDatabase, OWNER } from '@test/database';
import { createJsonResponse, createTestServices } from '@test/services';

import { createRuntime } from '@/runtime';
import { updateRecord } from '@/storage/records/changes';
import { dequeueAiRequest, getNextAiRequest } from '@/storage/repositories/aiRequests';
import { clearConversation, listChatMessages, listPendingQuestions } from '@/storage/repositories/chat';
import { listLatestMarkers } from '@/storage/repositories/markers';
import { getOwnMember } from '@/storage/repositories/members';
import { aiRequests } from '@/storage/schema/aiRequests';
import { useModelStatusStore } from '@/stores/modelStatus';
import { updatePreferences } from '@/stores/preferences';

import { answerPendingQuestionOnDevice, askQuestion, cancelModelRequests, coachHandler } from './coach';
import { explanationHandler, getCurrentExplanation, requestReportExplanations } from './explanations';

const PARTS = { meaning: 'Meaning', causes: 'Causes', lifestyle: 'Lifestyle', seeDoctor: 'See a doctor' };
const MARKERS = [
  { code: 'ldl', name: 'LDL', value: 4, unit: 'mmol/L', refHigh: 3.4 },
  { code: 'hdl', name: 'HDL', value: 2, unit: 'mmol/L', refLow: 1 },
];

let database, routes, runtime, member, ldl;

beforeEach(async () => {
  useModelStatusStore.setState({ isModelConfigured: true });
  updatePreferences({ modelConsent: 'granted' });
  database = await createTestDatabase([{ ...OWNER, reports: [{ reportDate: '2026-06-01', markers: MARKERS }] }]);
  routes = {
    'POST /ai/coach': () => createJsonResponse({ text: 'Model reply' }),
    'POST /ai/explain': () => createJsonResponse(PARTS),
  };
  runtime = await createRuntime(createTestServices(database, routes));
  member = await database.read(getOwnMember);
  [ldl] = await database.read((session) => listLatestMarkers(session, member));
});

/** Runs the next request as the queue does. `writeConcurrentEdit` commits between the response and its storage. */
async function runNextRequest(handler, writeConcurrentEdit = async () => {}) {
  const request = await database.read((session) => getNextAiRequest(session, handler.kind));
  const storeResult = await handler.sendRequest(runtime, request);
  await database.write((transaction) => writeConcurrentEdit(transaction, request));
  await database.write(
    async (transaction) => (await dequeueAiRequest(transaction, request.id)) && storeResult(transaction),
  );
}

const editLdl = (transaction) => updateRecord(transaction, 'marker', ldl.id, { value: 5 });
const listQueuedSubjectIds = async () =>
  (await database.read((session) => session.select().from(aiRequests))).map(({ subjectId }) => subjectId);

describe('a queued question', () => {
  const listSources = async () =>
    (await database.read((session) => listChatMessages(session, member.id))).map(({ source }) => source);

  beforeEach(() => database.write((transaction) => askQuestion(transaction, member.id, 'How is my LDL?')));

  test('is stored together with the model’s reply', async () => {
    await runNextRequest(coachHandler);

    expect(await listSources()).toEqual(['model', 'model']);
  });

  test('is not sent after consent is withdrawn', async () => {
    updatePreferences({ modelConsent: 'declined' });

    await runNextRequest(coachHandler);

    expect(runtime.services.fetch).not.toHaveBeenCalled();
  });

  test('is answered on the device when the server has lost its model', async () => {
    routes['POST /ai/coach'] = () => createJsonResponse({ code: 'model_not_configured' }, 409);

    await runNextRequest(coachHandler);

    expect(await listSources()).toEqual(['local', 'local']);
  });

  test('gets no second reply after it was answered on the device', async () => {
    await runNextRequest(coachHandler, (transaction, { subjectId }) =>
      answerPendingQuestionOnDevice(transaction, subjectId),
    );

    expect(await listSources()).toEqual(['local', 'local']);
  });

  test('gets no reply after the conversation was cleared', async () => {
    await runNextRequest(coachHandler, (transaction) => clearConversation(transaction, member.id));

    expect(await listSources()).toEqual([]);
  });

  test('is queued again when a marker was edited while the model answered', async () => {
    await runNextRequest(coachHandler, editLdl);

    const [question] = await database.read(listPendingQuestions);
    expect(await listQueuedSubjectIds()).toEqual([question.id]);
  });
});

describe('explanations of a saved report', () => {
  const requestExplanations = () =>
    database.write((transaction) => requestReportExplanations(transaction, ldl.reportId));
  const getLdlExplanation = () => database.read((session) => getCurrentExplanation(session, ldl));

  test('are queued for out-of-range markers only', async () => {
    await requestExplanations();

    expect(await listQueuedSubjectIds()).toEqual([ldl.id]);
  });

  test('are not queued without consent', async () => {
    updatePreferences({ modelConsent: 'undecided' });

    await requestExplanations();

    expect(await listQueuedSubjectIds()).toEqual([]);
  });

  test('leave the queue when consent is withdrawn', async () => {
    await requestExplanations();

    await database.write(cancelModelRequests);

    expect(await listQueuedSubjectIds()).toEqual([]);
  });

  test('are kept when the report is saved again unchanged', async () => {
    await requestExplanations();
    await runNextRequest(explanationHandler);

    await requestExplanations();

    expect(await getLdlExplanation()).toMatchObject({ status: 'ready', parts: PARTS });
  });

  test.each([
    ['the marker', editLdl],
    ['the member', (transaction) => updateRecord(transaction, 'member', member.id, { sex: 'm' })],
  ])('are reset by an edit of %s', async (_, editRecord) => {
    await requestExplanations();

    await runNextRequest(explanationHandler, editRecord);

    expect(await getLdlExplanation()).toBeNull();
  });
});
