import { wordSet } from '../text/tokens.js';

// Brands whose English spelling is a poor guide to how they are said. Most brands need no entry.
export const BRANDS = `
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
nescafe, नेस्कैफे, नेसकैफे
nestle, नेस्ले, नेसले
nycil, नाइसिल, नायसिल
parachute, पैराशूट
pears, पियर्स, पीयर्स
perk, पर्क
real, रियल, रीयल
tresemme, ट्रेसमे, ट्रेसेमे
veet, वीट
nutri choice, न्यूट्री चॉइस
`;

// One of these, typed in full, is no slip of the finger: in a shop that lacks it, Nataraj is not Nutraj.
export const WELL_KNOWN_BRANDS = wordSet(`
  aachi aashirvaad aavin ajanta amrutanjan amul amulya anchor ankur anmol annapurna apsara aquafina ariel
  babool badshah bagrry baidyanath bajaj balaji bambino bata baygon bikaji bikano bingo bisk bisleri boomer
  boroline boroplus bournvita bovonto britannia burnol cadbury camel camlin campa cavinkare cello cerelac
  charminar cheetos chik chitale cibaca cinthol classmate closeup colgate colin complan cornitos crax cremica
  crocin daawat dabur dalda dermicool dettol dhara digene disprin dolo domex doms doritos duracell durex dyna
  eastern elmore emami engage eveready everest everyuth fanta fena fevicol fevikwik fevistik fiama figaro
  flair fogg fortune frooti gainda garnier gemini ghadi gillette girnar godrej gokul goldiee goodricke gopal
  gowardhan hajmola haldiram hamam hamdard happydent harpic hatsun hauser havells havmor hawkins henko
  heritage hershey himalaya himgange homelites horlicks huggies indulekha iodex jockey joyo kanchan kangaro
  kellogg keventer kinley kissan knorr kohinoor kopiko kurkure kwality lactogen lakme lifebuoy lijjat limca
  linc lipton liril listerine lizol luxor maaza madhur madhusudan maggi mahakosh mamaearth mangaldeep margo
  maxo medimix meera mentos meswak milma milton mirinda mortein nandini nataraj natraj navneet navratna
  nescafe nestle nihar nilon nimyle nippo nirma nivea novino nutella nutraj nutrela nycil nyle odomos odonil
  oreo palmolive pampers panasonic pantene parachute parag paragon paras parle patanjali pentonic pepsi
  pepsodent pillsbury pitambari prabhat prestige pril pringles priya priyagold pushp rajdhani rajnigandha
  rajshree ramdev rasna revlon rexona reynolds rorito ruchi rupa saffola sakthi sanchi santoor saras saridon
  savlon sensodyne snickers sofy sprite stayfree strepsils sudha suhana sundrop sunfeast sunsilk surya syska
  tetley tirumala tropicana ujala unibic vadilal vanish vaseline vatika veeba verka vicco vicks vijaya vimal
  vivel volini weikfield whisper wipro yardley yippee zandu`);
