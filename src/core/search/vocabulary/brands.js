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
`;
