import type { MarkerText } from '@/domain/catalog/definition';

export const INFLAMMATION_TEXTS: Record<string, MarkerText> = {
  crp: {
    about: 'A protein that rises within hours when there is inflammation anywhere in the body.',
    inRange: {
      causes: 'There is no sign here of marked inflammation.',
      lifestyle: 'Sleep, activity and healthy gums help to keep it low.',
    },
    low: {
      meaning: 'A low level is what is hoped for.',
      causes: 'Healthy blood holds very little of it.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'a fever or feeling unwell',
    },
    high: {
      meaning: 'There is inflammation somewhere, though this test cannot say where.',
      causes: 'Infection, injury, recent surgery or a flare of an inflammatory condition raises it.',
      lifestyle: 'Rest during any illness, and repeat the test once it has passed.',
      warningSigns: 'a fever or pain that is getting worse',
      emergencySigns: 'a high fever with confusion or fast breathing',
    },
  },
  hs_crp: {
    about: 'A fine measure of low-level inflammation, used to help judge heart risk.',
    inRange: {
      causes: 'There is little background inflammation.',
      lifestyle: 'Activity, good sleep and plenty of vegetables help to keep it low.',
    },
    low: {
      meaning: 'A low level is what is hoped for.',
      causes: 'It reflects very little background inflammation.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'a fever or feeling unwell',
    },
    high: {
      meaning: 'There is some inflammation. It says something about the heart only if it lasts.',
      causes: 'Even a cold, sore gums or a hard workout raises it.',
      adultCauses: 'Smoking and extra weight keep it up.',
      lifestyle: 'Repeat the test after two weeks of feeling well. Stay active and eat plenty of vegetables.',
      warningSigns: 'a fever, or chest tightness on effort',
    },
  },
  esr: {
    about: 'How fast red cells settle in a tube: a slow-moving sign of inflammation.',
    inRange: {
      causes: 'There is no sign here of lasting inflammation. It rises gently with age.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low rate seldom matters.',
      causes: 'It is usually a normal variation. A high red cell count slows it.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'headaches or dizziness',
    },
    high: {
      meaning: 'There may be inflammation, though this test cannot say where.',
      causes: 'Infection, inflammatory conditions, anaemia and age raise it. It takes weeks to fall again.',
      adultCauses: 'It also rises in pregnancy.',
      lifestyle: 'Diet has little effect. Repeat the test some weeks after any illness.',
      warningSigns: 'fever, swollen joints or stiff shoulders',
      emergencySigns: 'a new, severe headache with changes in sight',
    },
  },
  rheumatoid_factor: {
    about: 'An antibody that is sometimes found with inflamed joints.',
    inRange: {
      causes: 'Little or none was found. That alone does not rule out a joint condition.',
      lifestyle: 'Regular movement keeps joints healthy.',
    },
    low: {
      meaning: 'A low level is what is hoped for.',
      causes: 'Most people have little or none.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'swollen or stiff joints',
    },
    high: {
      meaning: 'The antibody is present, which means little without symptoms.',
      causes:
        'It is seen with rheumatoid arthritis, other immune conditions and long infections, and in some healthy people.',
      lifestyle: 'Keep joints moving with gentle exercise.',
      adultLifestyle: 'Not smoking lowers the chance of joint disease.',
      warningSigns: 'swollen joints or long morning stiffness',
    },
  },
  procalcitonin: {
    about: 'A protein that rises mainly with bacterial infection.',
    inRange: {
      causes: 'There is no sign here of a widespread bacterial infection. An early or local one is still possible.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low level is what is hoped for.',
      causes: 'Healthy blood holds almost none.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'a fever or feeling unwell',
    },
    high: {
      meaning: 'The body may be fighting a bacterial infection.',
      causes: 'Bacterial infection is the main reason. Surgery, injury and slower kidneys also raise it.',
      lifestyle: 'Diet does not change it. Take any prescribed treatment as directed.',
      warningSigns: 'a fever or feeling worse',
      emergencySigns: 'a high fever with shivering, confusion or fast breathing',
    },
  },
};
