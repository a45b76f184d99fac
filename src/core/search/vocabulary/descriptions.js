// Words that leave a product the plain thing: "Fresh Potato Loose" is potato.
export const PACKAGING = `
loose, khula, khuli, khulla, खुला, खुली, लूज
packet, packets, pack, packs, pkt, पैकेट, पैक
pouch, sachet, thaili, pudiya, थैली, पुड़िया, पाउच
bottle, botal, shishi, शीशी, बोतल, बोतलें, bottles, बॉटल
box, dabba, dibba, dabbe, dibbe, dabbi, dibbi, carton, डिब्बे, डब्बे, डिब्बी, डब्बी, डिब्बा, डब्बा, बॉक्स
jar, जार
tin, can, टिन, कैन
bag, bori, katta, बोरी, कट्टा, बैग
refill, रिफिल
piece, pc, pcs, unit, u, nos, पीस, नग
bunch, gaddi, गड्डी
rs, mrp
x
fresh, taza, taaza, tazi, taazi, taja, ताजा, ताजी, फ्रेश
pure, shudh, shuddh, शुद्ध, प्योर
desi, deshi, देसी, देशी
plain, sada, saada, सादा, सादी, प्लेन
regular, रेगुलर
premium, प्रीमियम
original, asli, असली, ओरिजिनल
`;

export const DESCRIPTIONS = `
and, n, एंड, एण्ड, ऐंड
gold, गोल्ड
raw, kachha, kacha, kaccha, kachi, kacchi, कच्चा, कच्ची
hot, garam, गरम, गर्म, हॉट
refined, रिफाइंड
cow, gay, gaay, gai, गाय, काउ
buffalo, bhains, भैंस
baby, bachha, bachhe, bachon, बच्चा, बच्चे, बच्चों, बेबी, bacche, bachche, baccho, bacho, bachchon, shishu, infant > kids
hair, baal, balon, बाल, बालों, हेयर, baalon, baalo, balo, kesh
tooth, dant, daant, दांत, दंत, teeth, dental, danto, daanto
utensil, dish, bartan, बर्तन, bartano
clothes, fabric, laundry, kapda, kapde, कपड़ा, कपड़े, kapdo, kapdon, kapre
puja, pooja, पूजा, prayer
fasting, vrat, upvas, upwas, farali, व्रत, उपवास, फलाहारी
number, no, नंबर, नम्बर
good, गुड
night, knight, नाइट
dairy, डेयरी, डेरी
with, विद
unpolished, bina polish, अनपॉलिश्ड
iodised, iodized, iodine, आयोडाइज्ड, आयोडीन
toned, टोंड
kids, junior, किड्स, जूनियर, children > baby
face, facial, chehra, चेहरा, फेस, muh, munh, chehre, मुंह
shoe, joote, शू
mister, mr, मिस्टर
doctor, dr, डॉक्टर
food, khana, खाना, फूड
lip, hoth, honth, होंठ, लिप, hont, hotho, hothon, honthon, होंठों
eye, aankh, आंख
ear, kaan, कान
foot, feet, pair, पैर
heel, edi, एड़ी
hand, haath, हाथ, हैंड
skin, twacha, त्वचा, स्किन
unsalted, bina namak, बिना नमक
nail, nakhun, keel, नाखून, कील, नेल
tongue, jeebh, जीभ
dandruff, rusi, roosi, khushki, रूसी
hair fall, baal jhadne, baal girne, jhadte baal, बाल झड़ने
acne, pimple, muhase, muhasa, munhase, keel muhase, मुंहासे, पिंपल > acno
fairness, fair, gora, gore, gori, gora hone, gore hone, gorapan, गोरा, गोरे होने > whitening, brightening, glow lovely
wrinkle, jhurri, झुर्री > anti ageing
crack, cracked, phati, fati, phate, फटी, फटे
itch, khujli, daad, खुजली, दाद > ring guard
joint, jodo, jodon, ghutna, ghutne, knee, जोड़ों, घुटने > ortho, pain relief
wound, chot, ghav, ghaav, zakhm, चोट, घाव > antiseptic
fever, bukhar, बुखार > paracetamol, crocin, dolo
ulcer, chhale, chhala, छाले
blood purifier, khoon saaf, khoon saaf karne, खून साफ > safi
gums, masuda, masude, masoodon, मसूड़े
sensitive, sensitivity, jhanjhanahat, झनझनाहट > sensodyne
germ, keetanu, kitanu, कीटाणु > antibacterial, antiseptic
beard, daadhi, dadhi, दाढ़ी
floor, farsh, फर्श
bathroom, gusalkhana, बाथरूम
kitchen, rasoi, रसोई
room, kamra, kamre, कमरा, कमरे
machine, washing machine, मशीन > matic
fly, flies, makkhi, makhi, मक्खी
insect, keeda, keede, kida, kide, कीड़ा, कीड़े
lizard, chhipkali, छिपकली
bed bug, khatmal, खटमल
termite, deemak, दीमक
lice, joon, जूं > mediker
brass, peetal, pital, पीतल > pitambari
copper, tamba, tambe, तांबा, तांबे
silver, chandi, चांदी
iron, loha, lohe, लोहा, लोहे
wood, wooden, lakdi, लकड़ी
clay, earthen, mitti, मिट्टी
bamboo, baans, बांस
shine, shining, chamak, chamkane, चमक, चमकाने
colour, color, rang, रंग
golden, sunehra, sunehri, सुनहरा
bitter, kadwa, kadwi, कड़वा
eggless, bina anda, bina ande, बिना अंडे > egg free
sugarless, bina cheeni, bina chini, bina shakkar, बिना चीनी > sugar free, no sugar, zero sugar, unsweetened
lid, dhakkan, ढक्कन
ball, gend, गेंद
flakes, फ्लेक्स
drops, boond, बूंद
shell, inshell
`;

// Words that describe a thing without making it another. When nothing has them all, a search does without these:
// "naak ka inhaler" is an inhaler.
export const QUALITIES = `
thick, coarse, mota, moti, jada, मोटा, मोटी, mote
thin, fine, patla, patli, barik, bareek, पतला, पतली, बारीक, patle, mahin
whole, sabut, saabut, akha, akkha, khada, khadi, साबुत, खड़ा, खड़ी, khade, sabat
dry, dried, sukha, sukhi, sookha, sookhi, सूखा, सूखी, ड्राई, sukhe, sookhe, सूखे
sweet, meetha, meethi, mitha, मीठा, मीठी, स्वीट, meethe, mithi, मीठे
sour, khatta, khatti, खट्टा, खट्टी
spicy, teekha, tikha, teekhi, तीखा, तीखी, teekhe, chatpata, chatpati, masaledar, चटपटा
cold, thanda, ठंडा, कोल्ड, thandi, thande, chilled, iced, ठंडी
long, lamba, lambi, लंबा, लंबी, lambe
round, gol, गोल
soft, naram, नरम, सॉफ्ट, mulayam
strong, kadak, कड़क, स्ट्रांग
washed, dhuli, dhuli hui, mogar, धुली, मोगर, dhuli dal
salted, salty, सॉल्टेड, namkeen, namak wala, namak wali, नमकीन
frozen, फ्रोजन, jama, jame, jami
medicine, dawa, dawai, davai, remedy, दवा, दवाई
men, mens, gents, मेन, जेंट्स, man, mard, mardana, aadmi, purush, मर्द
women, ladies, वूमेन, लेडीज, woman, aurat, mahila, zanana, औरत
fried, tala hua, fry, फ्राइड, tali, tale
peeled, chhila, chhili, छिला, छिली
nose, nasal, naak, नाक
body, badan, sharir, बदन, शरीर
old, aged, purana, purani, purane, पुराना, पुरानी
new, naya, nayi, naye, नया, नई
cheap, sasta, sasti, saste, सस्ता, सस्ती
costly, mehnga, mehngi, mahanga, महंगा, महंगी
best, badhiya, badiya, achha, achhi, बढ़िया, अच्छा, अच्छी
fragrance, fragrant, perfumed, scented, khushbu, khushboo, khushbudar, sugandh, sugandhit, खुशबू, सुगंधित
crispy, crunchy, crisp, karara, karari, karare, kurkura, kurkuri, करारा, कुरकुरा
ripe, paka, paki, pake, पका, पके
chopped, cut, diced, sliced, kata, kati, kate, कटा, कटी, कटे
wet, geela, geeli, gila, गीला, गीली
light, lite, halka, halki, हल्का, हल्की
dark, gehra, gaadha, गहरा, गाढ़ा
homemade, homestyle, gharelu, घरेलू
instant, jhatpat, turant, झटपट
daily, everyday, rozana, रोजाना
herbal, ayurvedic, jadi buti, जड़ी बूटी
natural, kudrati, prakritik, प्राकृतिक
winter, sardiyon, jada, jade, सर्दियों
summer, garmi, garmiyon, गर्मी
goods, saman, samaan, samagri, सामान
red, lal, laal, लाल, रेड
green, hara, hari, hare, हरा, हरी, हरे, ग्रीन, hariyali
black, kala, kali, kale, kaala, kaali, काला, काली, काले, ब्लैक
white, safed, safaid, सफेद, व्हाइट, वाइट, safedi
yellow, peela, peeli, pila, pili, पीला, पीली, येलो, peele, pile
blue, neela, neeli, नीला, नीली, ब्लू
brown, bhura, भूरा, ब्राउन
pink, gulabi, गुलाबी, पिंक
purple, violet, baingani, jamuni, बैंगनी
big, large, bada, badi, bade, बड़ा, बड़ी, बड़े, लार्ज
small, mini, chhota, chota, chhoti, choti, छोटा, छोटी, छोटे, स्मॉल
roasted, bhuna, bhuni, bhune, भुना, भुनी, भुने, रोस्टेड, bhuna hua, bhuni hui, bhune hue, sika, siki
crushed, kuta, kuti, कुटा, कुटी
boiled, ubla, उबला, uble, ubli
split, chilka, chhilka, chilti, छिलका, chilke, chhilke, छिलके
broken, tukda, tukdi, toota, टुकड़ा, टुकड़ी, टूटा, tukde, tuta, टुकड़े
seedless, bina beej, बिना बीज
powder, pisa, pisi, ground, पाउडर, पावडर, पिसा, पिसी, pise, pisa hua, pisi hui, churan
seed, beej, dana, daana, बीज, दाना, dane, daane, bij, दाने
leaf, leaves, patta, patti, patte, पत्ता, पत्ती, पत्ते
liquid, लिक्विड, ghol
bar, tikiya, tikia, टिकिया, बट्टी, बार
lump, gaanth, ganth, bheli, गांठ, भेली
mix, mixed, मिक्स
organic, jaivik, जैविक, ऑर्गेनिक
stick, dandi, tili, डंडी, तीली
cube, क्यूब
slice, स्लाइस
`;
