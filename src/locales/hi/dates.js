const MONTHS = {
  1: 'जनवरी',
  2: 'फ़रवरी',
  3: 'मार्च',
  4: 'अप्रैल',
  5: 'मई',
  6: 'जून',
  7: 'जुलाई',
  8: 'अगस्त',
  9: 'सितंबर',
  10: 'अक्टूबर',
  11: 'नवंबर',
  12: 'दिसंबर',
};

export const dates = {
  months: MONTHS,
  // Shortened Hindi months are seldom seen, and save little room.
  shortMonths: MONTHS,
  weekdays: { 1: 'सोम', 2: 'मंगल', 3: 'बुध', 4: 'गुरु', 5: 'शुक्र', 6: 'शनि', 7: 'रवि' },
  times: {
    smallHours: 'रात {{time}}',
    morning: 'सुबह {{time}}',
    afternoon: 'दोपहर {{time}}',
    evening: 'शाम {{time}}',
    night: 'रात {{time}}',
  },
  kinds: { day: 'दिन', week: 'हफ़्ता', month: 'महीना', year: 'साल', range: 'तारीख़ें' },
  choose: {
    day: 'दिन चुनें',
    week: 'हफ़्ता चुनें',
    month: 'महीना चुनें',
    year: 'वित्त वर्ष का कोई महीना चुनें',
    range: 'पहला दिन चुनें',
  },
  chooseLastDay: 'आखिरी दिन चुनें',
  period: 'अवधि',
  previous: {
    day: 'पिछला दिन',
    week: 'पिछला हफ़्ता',
    month: 'पिछला महीना',
    year: 'पिछला साल',
    range: 'पहले की तारीख़ें',
  },
  next: { day: 'अगला दिन', week: 'अगला हफ़्ता', month: 'अगला महीना', year: 'अगला साल', range: 'बाद की तारीख़ें' },
  todayIs: 'आज, {{day}}',
};
