import type { MarkerText } from '@/domain/catalog/definition';

export const VITAMINS_TEXTS: Record<string, MarkerText> = {
  vitamin_d: {
    about: 'The vitamin that helps the body absorb calcium for bones and muscles.',
    inRange: {
      causes: 'Sunlight, food or supplements are supplying enough. It dips in winter.',
      lifestyle: 'Time outdoors, oily fish and eggs help to keep it here.',
    },
    low: {
      meaning: 'The body’s store is low, which can weaken bones over time.',
      causes:
        'Little sun, winter, darker skin and covering clothes are the usual reasons. Some gut conditions reduce absorption.',
      lifestyle:
        'Spend time outdoors without burning, and eat oily fish, eggs or fortified food. Ask a pharmacist or doctor about a supplement.',
      warningSigns: 'bone pain, muscle weakness or cramps',
    },
    high: {
      meaning: 'There is more than the body needs.',
      causes: 'Supplements are nearly always the reason. Sunlight does not cause a harmful level.',
      lifestyle: 'Check all supplements for vitamin D, and review them with a pharmacist or doctor.',
      warningSigns: 'nausea, strong thirst, constipation or confusion',
    },
  },
  vitamin_b12: {
    about: 'A vitamin needed for nerves and red blood cells.',
    inRange: {
      causes: 'Enough is being eaten and absorbed. The liver stores years’ worth.',
      lifestyle: 'Eggs, dairy, fish, meat or fortified food keep it topped up.',
    },
    low: {
      meaning: 'A shortage can affect the blood and the nerves.',
      causes:
        'A diet with little animal food or poor absorption lowers it. So can metformin and medicines for stomach acid.',
      lifestyle: 'Eat eggs, dairy, fish or fortified food. Food alone is not enough when absorption is the cause.',
      warningSigns: 'tingling, numbness, poor balance or memory changes',
    },
    high: {
      meaning: 'There is more in the blood than usual.',
      causes:
        'Supplements or injections are the usual reason. Without them, liver, kidney or blood conditions can raise it.',
      lifestyle: 'Check supplements and fortified drinks for B12.',
      warningSigns: 'lasting tiredness, or a high level without supplements',
    },
  },
  active_b12: {
    about: 'The part of vitamin B12 that cells can take up.',
    inRange: {
      causes: 'Enough B12 is reaching the cells.',
      lifestyle: 'Eggs, dairy, fish, meat or fortified food keep it topped up.',
    },
    low: {
      meaning: 'Cells may be getting too little B12.',
      causes: 'A diet with little animal food, poor absorption, metformin or medicines for stomach acid lower it.',
      lifestyle: 'Eat eggs, dairy, fish or fortified food, and ask whether a supplement is needed.',
      warningSigns: 'tingling, numbness, poor balance or memory changes',
    },
    high: {
      meaning: 'There is more in the blood than usual.',
      causes: 'Supplements or injections are the usual reason. Slower kidneys also raise it.',
      lifestyle: 'Check supplements and fortified drinks for B12.',
      warningSigns: 'lasting tiredness, or a high level without supplements',
    },
  },
  folate: {
    about: 'A B vitamin that the body needs to make new cells.',
    inRange: {
      causes: 'Recent meals have supplied enough.',
      lifestyle: 'Leafy greens, beans and citrus fruit keep it topped up.',
    },
    low: {
      meaning: 'A shortage can lead to anaemia.',
      causes: 'Few vegetables, poor absorption and some medicines lower it.',
      adultCauses: 'So do alcohol and pregnancy.',
      lifestyle: 'Eat leafy greens, beans and fortified cereal. Have B12 checked before taking folic acid.',
      adultLifestyle: 'It matters most before and in early pregnancy.',
      warningSigns: 'a sore tongue, breathlessness or unusual tiredness',
    },
    high: {
      meaning: 'A high level is seldom a problem.',
      causes: 'Supplements, fortified food or a meal before the test raise it.',
      lifestyle: 'Check supplements for folic acid, since a lot of it can hide low B12.',
      warningSigns: 'tingling or numbness',
    },
  },
  homocysteine: {
    about: 'An amino acid that B vitamins help to clear from the blood.',
    inRange: {
      causes: 'There is enough folate, B12 and B6 to clear it.',
      lifestyle: 'Greens, beans, eggs and whole grains help to keep it here.',
    },
    low: {
      meaning: 'A low level is rarely a concern.',
      causes: 'B vitamin supplements lower it. It is naturally lower in children.',
      lifestyle: 'Nothing needs to change.',
      warningSigns: 'unusual tiredness',
    },
    high: {
      meaning: 'A high level is linked with strain on the blood vessels.',
      causes: 'Low folate or B12, slower kidneys, a slow thyroid and family traits raise it.',
      adultCauses: 'So do smoking and alcohol.',
      lifestyle: 'Eat leafy greens, beans and a source of B12 every day.',
      warningSigns: 'tingling, numbness or a painful, swollen leg',
    },
  },
};
