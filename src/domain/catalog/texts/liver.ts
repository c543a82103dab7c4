import type { MarkerText } from '@/domain/catalog/definition';

export const LIVER_TEXTS: Record<string, MarkerText> = {
  alt: {
    about: 'An enzyme inside liver cells that leaks into the blood when they are irritated.',
    inRange: {
      causes: 'Only the small amount from normal cell renewal is present.',
      lifestyle: 'Daily activity and few sweet drinks keep fat out of the liver.',
    },
    low: {
      meaning: 'A low level is rarely a concern.',
      causes: 'It is usually a normal variation. Little muscle or low vitamin B6 can lower it.',
      lifestyle: 'Nothing needs to change with a varied diet.',
      warningSigns: 'a poor appetite or growing weakness',
    },
    high: {
      meaning: 'Liver cells are under some strain.',
      causes:
        'Fat in the liver, viral infections, medicines and herbal products are common reasons. Hard exercise raises it for days.',
      adultCauses: 'So does alcohol.',
      lifestyle: 'Cut back on sweet drinks and fried food, and list all medicines and supplements for the doctor.',
      adultLifestyle: 'Take a break from alcohol.',
      warningSigns: 'yellow skin or eyes, dark urine or pain under the right ribs',
    },
  },
  ast: {
    about: 'An enzyme found in the liver and in muscle, including the heart.',
    inRange: {
      causes: 'Only the small amount from normal cell renewal is present.',
      lifestyle: 'A balanced diet and regular activity look after both liver and muscle.',
    },
    low: {
      meaning: 'A low level is rarely a concern.',
      causes: 'It is usually a normal variation. Low vitamin B6 can lower it.',
      lifestyle: 'Nothing needs to change with a varied diet.',
      warningSigns: 'a poor appetite or growing weakness',
    },
    high: {
      meaning: 'Liver or muscle cells are under some strain.',
      causes:
        'Hard exercise, a muscle injury, fat in the liver, infections and medicines raise it. ALT helps to tell liver from muscle.',
      adultCauses: 'Alcohol is a common reason.',
      lifestyle: 'Avoid hard exercise for a few days before a repeat test.',
      adultLifestyle: 'Take a break from alcohol.',
      warningSigns: 'yellow skin or eyes, dark urine or strong muscle pain',
    },
  },
  alp: {
    about: 'An enzyme that comes mainly from the bile ducts and from growing bone.',
    inRange: {
      causes: 'Bile flow and bone renewal appear usual. Growing children have much higher levels.',
      lifestyle: 'Calcium, vitamin D and regular activity look after the bones.',
    },
    low: {
      meaning: 'A slightly low level is seldom a problem.',
      causes: 'Low zinc or magnesium, poor nutrition or a slow thyroid can lower it. Rarely, it is inherited.',
      lifestyle: 'Eat varied meals with beans, seeds, whole grains and protein.',
      warningSigns: 'bone pain, easy fractures or early loss of teeth',
    },
    high: {
      meaning: 'More is coming from the liver or the bones.',
      causes:
        'Growth, a healing fracture, low vitamin D or slow bile flow raise it. GGT helps to tell liver from bone.',
      adultCauses: 'It also rises in pregnancy.',
      lifestyle: 'Diet has little direct effect. Get enough vitamin D, and list all medicines for the doctor.',
      warningSigns: 'yellow skin, itching, pale stools or bone pain',
    },
  },
  ggt: {
    about: 'An enzyme of the liver and bile ducts that reacts readily to strain.',
    inRange: {
      causes: 'There is no sign here of strain on the bile ducts.',
      lifestyle: 'A balanced diet and daily activity help to keep it here.',
    },
    low: {
      meaning: 'A low level is not a concern.',
      causes: 'It is a normal variation.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'yellow skin or lasting itching',
    },
    high: {
      meaning: 'The liver or bile ducts are under some strain.',
      causes: 'Fat in the liver, some medicines and slow bile flow raise it.',
      adultCauses: 'Alcohol is one of the most common reasons.',
      lifestyle: 'Cut back on sweet drinks and fried food.',
      adultLifestyle: 'A few weeks without alcohol often brings it down.',
      warningSigns: 'yellow skin, itching or pain under the right ribs',
    },
  },
  bilirubin_total: {
    about: 'A yellow pigment from old red blood cells, which the liver clears into bile.',
    inRange: {
      causes: 'The liver is clearing it as fast as it is made.',
      lifestyle: 'Regular meals and drinks keep it steady.',
    },
    low: {
      meaning: 'A low level is not a concern.',
      causes: 'It is a normal variation.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'unusual tiredness',
    },
    high: {
      meaning: 'More pigment is in the blood than usual.',
      causes:
        'A small rise alone is often a harmless inherited trait that shows with fasting or illness. Liver trouble, blocked bile flow or faster red cell breakdown also raise it.',
      lifestyle: 'Avoid long fasts and keep up usual drinks.',
      warningSigns: 'yellow skin or eyes, dark urine or pale stools',
    },
  },
  bilirubin_direct: {
    about: 'The part of bilirubin that the liver has already processed for removal in bile.',
    inRange: {
      causes: 'Bile is draining from the liver as it should.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'A low level is not a concern.',
      causes: 'Healthy blood holds very little of it.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'unusual tiredness',
    },
    high: {
      meaning: 'Some processed pigment is passing back into the blood.',
      causes:
        'Gallstones, liver inflammation and some medicines slow bile flow. A tiny rise with a normal total often means little.',
      lifestyle: 'List all medicines and supplements for the doctor.',
      adultLifestyle: 'Avoid alcohol until it has been checked.',
      warningSigns: 'yellow skin or eyes, dark urine, pale stools or fever',
    },
  },
  bilirubin_indirect: {
    about: 'The part of bilirubin that the liver has not yet processed.',
    inRange: {
      causes: 'The liver is keeping up with the normal turnover of red cells.',
      lifestyle: 'Regular meals and drinks keep it steady.',
    },
    low: {
      meaning: 'A low level is not a concern.',
      causes: 'It is a normal variation in a calculated figure.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'unusual tiredness',
    },
    high: {
      meaning: 'Pigment is arriving faster than the liver processes it.',
      causes:
        'Often it is a harmless inherited trait that shows with fasting or illness. Faster breakdown of red cells also raises it.',
      lifestyle: 'Avoid long fasts and keep up usual drinks.',
      warningSigns: 'yellow skin or eyes, paleness or breathlessness',
    },
  },
  total_protein: {
    about: 'Albumin and globulins together: the main proteins in the blood.',
    inRange: {
      causes: 'The body is making and keeping a usual amount.',
      lifestyle: 'Varied meals with some protein help to keep it here.',
    },
    low: {
      meaning: 'There is less protein in the blood than usual.',
      causes: 'Eating or absorbing too little, loss through the kidneys, or liver trouble can lower it.',
      lifestyle: 'Include eggs, fish, beans or dairy at each meal.',
      warningSigns: 'swollen ankles, foamy urine or lasting diarrhoea',
    },
    high: {
      meaning: 'There is more protein in the blood than usual.',
      causes: 'Too little fluid is the usual reason. Long-lasting inflammation or extra antibodies also raise it.',
      lifestyle: 'Keep up usual drinks before a repeat test. Protein in food does not cause it.',
      warningSigns: 'bone pain, night sweats or lasting tiredness',
    },
  },
  albumin: {
    about: 'The main blood protein. The liver makes it, and it keeps fluid inside the blood vessels.',
    inRange: {
      causes: 'The liver is making enough, and little is being lost.',
      lifestyle: 'Varied meals with some protein help to keep it here.',
    },
    low: {
      meaning: 'With less of it, fluid can seep into the tissues.',
      causes:
        'Inflammation or recent illness often lowers it. So do liver trouble, loss through the kidneys or gut, and poor nutrition.',
      lifestyle: 'Eat regular meals with protein, and go easy on salt if there is swelling.',
      warningSigns: 'swollen legs or belly, or foamy urine',
    },
    high: {
      meaning: 'The blood is a little concentrated.',
      causes: 'Too little fluid is nearly always the reason. A tight band during the blood draw adds to it.',
      lifestyle: 'Keep up usual drinks before a repeat test.',
      warningSigns: 'ongoing vomiting or diarrhoea',
    },
  },
  globulin: {
    about: 'A group of blood proteins that includes antibodies.',
    inRange: {
      causes: 'The immune system and liver are making usual amounts.',
      lifestyle: 'No special diet is needed.',
    },
    low: {
      meaning: 'There may be fewer antibodies than usual.',
      causes:
        'A small dip is common in this calculated figure. Protein loss, some medicines or a weaker immune system can lower it.',
      lifestyle: 'Eat enough protein and keep vaccinations up to date.',
      warningSigns: 'frequent infections or swelling',
    },
    high: {
      meaning: 'The immune system may be more active than usual.',
      causes:
        'Infection, long-lasting inflammation, liver trouble or too little fluid raise it. Less often, one antibody is overproduced.',
      lifestyle: 'Diet has little effect. Keep up usual drinks before a repeat test.',
      warningSigns: 'fevers, night sweats or bone pain',
    },
  },
  ag_ratio: {
    about: 'Albumin divided by globulin: the balance of the two main blood proteins.',
    inRange: {
      causes: 'The two proteins are in their usual proportion.',
      lifestyle: 'Varied meals with some protein are all that is needed.',
    },
    low: {
      meaning: 'Albumin is low or globulin is high.',
      causes:
        'Inflammation, infection and liver or kidney trouble can tip the balance. The two results themselves tell more.',
      lifestyle: 'Eat regular meals with protein.',
      warningSigns: 'swelling, fevers or lasting tiredness',
    },
    high: {
      meaning: 'Globulin is low compared with albumin.',
      causes: 'It is often a normal variation or too little fluid. Sometimes antibodies are low.',
      lifestyle: 'Keep up usual drinks. No special diet is needed.',
      warningSigns: 'frequent infections',
    },
  },
  cholinesterase: {
    about: 'An enzyme that shows how well the liver makes proteins. It also breaks down some anaesthetics.',
    inRange: {
      causes: 'The liver is making a usual amount.',
      lifestyle: 'Varied meals with some protein help to keep it here.',
    },
    low: {
      meaning: 'Less of the enzyme is active than usual.',
      causes: 'An inherited trait, liver trouble, poor nutrition or contact with some pesticides lowers it.',
      lifestyle: 'Mention this result before any operation, and avoid contact with pesticides.',
      warningSigns: 'yellow skin, or feeling unwell after contact with pesticides',
    },
    high: {
      meaning: 'A high level is seldom a problem in itself.',
      causes: 'It often goes with fat in the liver, high blood sugar or high triglycerides.',
      lifestyle: 'Be active every day and cut back on sweet drinks.',
      warningSigns: 'strong thirst or swelling',
    },
  },
};
