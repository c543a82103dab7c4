import type { MarkerText } from '@/domain/catalog/definition';

export const COAGULATION_TEXTS: Record<string, MarkerText> = {
  prothrombin_time: {
    about: 'How many seconds the blood takes to clot, using factors that the liver makes with vitamin K.',
    inRange: {
      causes: 'The liver is making enough clotting factors.',
      lifestyle: 'Leafy greens supply the vitamin K that they need.',
    },
    low: {
      meaning: 'The blood clotted a little quickly, which seldom matters.',
      causes: 'The handling of the sample or plenty of vitamin K can shorten it.',
      lifestyle: 'No change in diet is usually needed.',
      warningSigns: 'a painful, swollen leg',
    },
    high: {
      meaning: 'The blood is slower to clot.',
      causes: 'Blood thinners are meant to lengthen it. Low vitamin K and liver trouble also do.',
      lifestyle: 'Keep the amount of greens steady, and ask before using aspirin or ibuprofen.',
      warningSigns: 'easy bruising or nosebleeds',
      emergencySigns: 'bleeding that will not stop, black stools or a blow to the head',
    },
  },
  inr: {
    about: 'Clotting time on a standard scale. People who take warfarin have their own, higher target.',
    inRange: {
      causes:
        'The blood clots at the pace of the range given. On warfarin, compare it with the personal target instead.',
      lifestyle: 'A steady amount of leafy greens keeps it stable.',
    },
    low: {
      meaning: 'The blood clots faster than the range given.',
      causes: 'Without blood thinners it seldom matters. On warfarin, missed tablets or more vitamin K lower it.',
      lifestyle: 'Keep the amount of greens steady. Change warfarin only with the clinic.',
      warningSigns: 'a painful, swollen leg, or a result under the warfarin target',
      emergencySigns: 'sudden breathlessness, chest pain or weakness on one side',
    },
    high: {
      meaning: 'The blood is slower to clot.',
      causes: 'Warfarin is meant to raise it. Antibiotics, low vitamin K and liver trouble also do.',
      adultCauses: 'So does heavy use of alcohol.',
      lifestyle: 'Keep the amount of greens steady, and ask before using aspirin, ibuprofen or herbal products.',
      warningSigns: 'easy bruising, nosebleeds, or a result over the warfarin target',
      emergencySigns: 'bleeding that will not stop, black stools or a blow to the head',
    },
  },
  aptt: {
    about: 'How many seconds the blood takes to clot along a second pathway, the one that heparin acts on.',
    inRange: {
      causes: 'The clotting factors of this pathway are working as usual.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'The blood clotted a little quickly.',
      causes: 'A difficult blood draw or recent inflammation usually explains it.',
      lifestyle: 'Diet does not change it. Keep moving on long journeys.',
      warningSigns: 'a painful, swollen leg',
    },
    high: {
      meaning: 'The blood is slower to clot in the test.',
      causes:
        'Blood thinners, an underfilled tube, certain antibodies or an inherited shortage of a clotting factor lengthen it.',
      lifestyle: 'Mention it before any operation or dental work, and ask before using aspirin.',
      warningSigns: 'easy bruising, nosebleeds or swollen joints',
      emergencySigns: 'bleeding that will not stop or a blow to the head',
    },
  },
  thrombin_time: {
    about: 'How many seconds the last step of clotting takes.',
    inRange: {
      causes: 'Fibrinogen is turning into a clot as usual.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A short time seldom matters.',
      causes: 'High fibrinogen or the handling of the sample can shorten it.',
      lifestyle: 'Diet does not need to change.',
      warningSigns: 'a painful, swollen leg',
    },
    high: {
      meaning: 'The last step of clotting is slow.',
      causes: 'Some blood thinners, low fibrinogen and liver trouble lengthen it.',
      lifestyle: 'Mention it before any operation, and list all medicines for the doctor.',
      warningSigns: 'easy bruising or nosebleeds',
      emergencySigns: 'bleeding that will not stop',
    },
  },
  fibrinogen: {
    about: 'The protein that forms the threads of a blood clot.',
    inRange: {
      causes: 'The liver is making a usual amount.',
      lifestyle: 'Regular activity helps to keep it here.',
    },
    low: {
      meaning: 'Clots may form less firmly.',
      causes: 'Liver trouble, heavy bleeding or an inherited trait lowers it.',
      lifestyle: 'Mention it before any operation, and ask before using aspirin or ibuprofen.',
      warningSigns: 'easy bruising or nosebleeds',
      emergencySigns: 'bleeding that will not stop',
    },
    high: {
      meaning: 'There is more of it than usual.',
      causes: 'It rises with any infection, injury or inflammation.',
      adultCauses: 'Smoking and pregnancy raise it too.',
      lifestyle: 'Stay active, and repeat the test after any illness.',
      warningSigns: 'a painful, swollen leg',
    },
  },
  d_dimer: {
    about: 'A fragment that is released when the body breaks down a clot.',
    inRange: {
      causes: 'There is little sign of recent clotting.',
      lifestyle: 'Moving regularly, especially on long journeys, helps to prevent clots.',
    },
    low: {
      meaning: 'A low level is what is hoped for.',
      causes: 'Healthy blood holds very little of it.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'a painful, swollen leg',
    },
    high: {
      meaning: 'A clot is possible, but many other things raise it too.',
      causes: 'Infection, injury, surgery and age raise it, as well as a clot in a leg or lung.',
      adultCauses: 'It also rises in pregnancy.',
      lifestyle: 'Diet does not change it. Make sure that the doctor who ordered the test has seen it today.',
      warningSigns: 'a painful, swollen leg',
      emergencySigns: 'sudden breathlessness, chest pain or coughing up blood',
    },
  },
};
