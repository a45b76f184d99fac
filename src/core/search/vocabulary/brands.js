// Brands whose spelling is a poor guide to how they are said, or to where they end. Most brands need no entry.
export const BRANDS = `
three roses, 3 roses
alpenliebe, एल्पेनलीबे, अल्पेनलिबे
anchor, एंकर
axe, एक्स
bournvita, बॉर्नविटा, बोर्नवीटा
closeup, क्लोजअप
dove, डव, डोव
ensure, एंश्योर, इंश्योर
eveready, एवरेडी, एवररेडी
ezee, ईजी
fuse, फ्यूज
gillette, जिलेट
knorr, नॉर, नोर
lakme, लैक्मे, लक्मे
lays, लेज, लेस
loreal, लोरियल, लॉरिअल
mother dairy, मदर डेयरी
nescafe, नेस्कैफे, नेसकैफे
nestle, नेस्ले, नेसले
nycil, नाइसिल, नायसिल
parachute, पैराशूट
parle g, parle ji, पारले जी
pears, पियर्स, पीयर्स
perk, पर्क
real, रियल, रीयल
tresemme, ट्रेसमे, ट्रेसेमे
veet, वीट
nutri choice, न्यूट्री चॉइस
`;

// One of these, in either script, is no slip of the finger: in a shop that lacks it, Nataraj is not Nutraj.
export const WELL_KNOWN_BRANDS = `
  aachi aashirvaad aavin ajanta amrutanjan amul amulya ananda anchor ankur anmol annapurna appy apsara
  aquafina ariel ashok axe babool badshah bagrry baidyanath bajaj balaji bambino bata baygon bikaji bikano
  bingo bisk bisleri boomer boost boroline boroplus bourbon bournvita bovonto britannia bru burnol cadbury
  camel camlin campa catch cavinkare cello cerelac charminar cheetos chik chitale cibaca cinthol classmate
  closeup colgate colin comfort complan cornitos crax cremica crocin daawat dabur dalda denver dermicool
  dettol dhara digene disprin dolo domex doms doritos dove dukes duracell durex dyna eastern eclairs
  electral elmore emami engage eno eveready everest everyuth exo fanta fena fevicol fevikwik fevistik fiama
  figaro flair fogg fortune frooti gainda garnier gemini gems ghadi gillette girnar gits glucon godrej gokul
  goldiee goodricke gopal gowardhan hajmola haldiram halls hamam hamdard happydent harpic hatsun hauser
  havells havmor hawkins henko heritage hershey himalaya himgange hit homelites horlicks huggies indulekha
  iodex jockey johnson joyo kanchan kangaro kellogg keventer kinder kinley kismi kissan kitkat knorr
  kohinoor kopiko krackjack kurkure kwality lactogen lahori lakme lays lifebuoy lijjat limca linc lipton
  liril listerine lizol lotte lotus lux luxor maaza madhur madhusudan maggi mahakosh mamaearth manforce
  mangaldeep margo marie maxo mdh medimix meera melody mentos meswak milkybar milma milton mirinda monaco
  moov mortein mtr munch nandini nataraj natraj navneet navratna nescafe nestle nihar nilon nimyle nippo
  nirma nivea nova novino nutella nutraj nutrela nycil nyle odomos odonil oreo palmolive pampers panasonic
  pantene parachute parag paragon paras parle patanjali pears pentonic pepsi pepsodent perk pillsbury
  pitambari polo ponds prabhat prestige pril pringles priya priyagold pushp rajdhani rajnigandha rajshree
  ramdev rasna revive revlon rexona reynolds rin robin rorito ruchi rupa safal saffola sakthi sanchi santoor
  saras saridon savlon sensodyne snickers sofy spinz sprite stayfree sting strepsils sudha suhana sundrop
  sunfeast sunlight sunsilk surf surya syska tang tata tetley thums tide tirumala tropicana ujala unibic
  vadilal vanish vaseline vatika veeba verka vicco vicks vijaya vim vimal vivel volini weikfield wheel
  whisper wipro yakult yardley yippee zandu`
  .trim()
  .split(/\s+/);
