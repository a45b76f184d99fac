export const TOILETRIES = `
soap, sabun, saabun, saban, साबुन, सोप > bathing bar, beauty bar, lux, lifebuoy, santoor, cinthol, medimix, hamam, margo, pears, liril, rexona, vivel, godrej no, mysore sandal, detergent bar, detergent cake, dishwash bar, dish bar, excel bar, wash bar
bath soap, bathing soap, bathing bar, nahane ka sabun, नहाने का साबुन > soap
body wash, shower gel, बॉडी वॉश
hand wash, haath dhone sabun, haath sabun, हैंड वॉश, हैंडवाश, हाथ धोने का साबुन
face wash, muh dhone, फेस वॉश, फेसवाश, मुंह धोने, muh dhone sabun, chehra dhone, muh sabun
face pack, face mask, ubtan, फेस पैक, उबटन
scrub, स्क्रब
sanitizer, sanitiser, सैनिटाइजर
shampoo, shampu, sampoo, baal dhone, शैम्पू, शैंपू, शेम्पू, बाल धोने, baal dhone sabun, sir dhone, sar dhone > clinic plus, sunsilk, pantene, head shoulders, chik
conditioner, कंडीशनर
hair oil, baal tel, balon ka tel, sir ka tel, sar ka tel, बालों का तेल, सिर का तेल, हेयर ऑयल, सर का तेल, baalon tel, balo tel, kesh tel > parachute, navratna, almond drops, keo karpin, vatika, dabur amla
hair colour, hair color, hair dye, dye, khizab, baal kala, kali mehndi, baal kala karne, baal rangne, डाई, हेयर कलर, खिजाब, काली मेहंदी, बाल काला, बाल काले, baal rang, balon rang, baalon rang, baal colour, colour mehndi, बालों का रंग > godrej expert, color naturals, colorsilk
henna, mehndi, mehendi, mehandi, heena, मेहंदी, मेंहदी, हिना
gel, जेल
serum, सीरम
toothpaste, tooth paste, manjan, dant manjan, dental cream, dant paste, टूथपेस्ट, मंजन, दंत मंजन, टूथ पेस्ट, danton paste, danto paste, दांतों का पेस्ट > colgate, pepsodent, closeup, dant kanti, sensodyne, babool, meswak, dabur red, tooth powder, vicco, cibaca
tooth powder, टूथ पाउडर
toothbrush, tooth brush, dant brush, दांत ब्रश, टूथब्रश, danton brush, danto brush, daant brush, दांतों का ब्रश
bath salt, epsom salt, बाथ सॉल्ट
brush, burush, ब्रश > toothbrush
tongue cleaner, jibhi, जीभी
mouthwash, माउथवॉश, kulla, kulla karne, कुल्ला > listerine, plax
face cream, fairness cream, फेस क्रीम, chehre cream, muh cream
cold cream, कोल्ड क्रीम, sardi cream, thand cream, सर्दी की क्रीम > moisturising cream, nivea creme, nivea soft
lotion, moisturiser, moisturizer, लोशन, मॉइस्चराइजर
sunscreen, सनस्क्रीन, sunblock, dhoop cream, धूप की क्रीम > spf
petroleum jelly, vaseline, वैसलीन
lip balm, लिप बाम, hothon cream, honth cream, hoth cream, होंठों की क्रीम > lip care
talc, talcum, talcum powder, face powder, टैल्कम, टेलकम पाउडर, paseene powder, lagane powder > dermicool, nycil
deodorant, deo, body spray, डियो, डिओडरेंट, बॉडी स्प्रे, डियोड्रेंट, डिओ, paseene spray, pasina spray > fogg, roll on
perfume, scent, attar, itra, ittar, परफ्यूम, सेंट, इत्र
rose water, gulab jal, गुलाब जल
multani mitti, fullers earth, मुल्तानी मिट्टी
glycerine, glycerin, ग्लिसरीन
kajal, kohl, surma, काजल, सुरमा
bindi, बिंदी
lipstick, hoth lali, honth lali, लिपस्टिक, होंठों की लाली
nail polish, nail paint, नेल पॉलिश
nail cutter, नेल कटर
hair remover, hair removal, हेयर रिमूवर, baal hatane, baal safa, baal saaf karne, बाल हटाने, बाल सफा > veet, wax strips
comb, kanghi, kangha, कंघी, कंघा
mirror, sheesha, aaina, शीशा, आईना
razor, shaver, ustra, रेजर, उस्तरा, dadhi machine, dadhi razor
blade, dadhi blade, ब्लेड, दाढ़ी ब्लेड, cartridge
shaving cream, dadhi cream, शेविंग क्रीम, dadhi sabun, dadhi banane cream > shaving foam, shaving gel
after shave, आफ्टर शेव
sanitary pad, sanitary napkin, pad, पैड, सैनिटरी पैड, mahwari pad, period pad, ladies pad, mahwari, माहवारी > whisper, stayfree, sofy
diaper, nappy, डायपर, डाइपर, langot, baby pants, लंगोट > pampers, huggies, mamy poko
wipes, वाइप्स, wet tissue, geela tissue, gila tissue, गीला टिशू
cotton, rui, rooi, रुई, रूई, कॉटन
ear buds, cotton buds, ईयर बड्स, kaan saaf karne, kaan tili, cotton swab, कान साफ करने
bandage, band aid, plaster, बैंडेज, बैंड एड, मरहम पट्टी, chot patti, ghav patti, zakhm patti, चोट की पट्टी > hansaplast, hand aid
antiseptic, एंटीसेप्टिक > dettol, savlon
balm, baam, बाम > vicks, amrutanjan, iodex, moov
ointment, malham, marham, मलहम, मरहम > antiseptic cream, boroline, burnol, soframycin
tablet, goli, गोली, टैबलेट, goliyan > capsule, pill, lozenges, vati
antacid, fruit salt, एंटासिड, gas, acidity, pet dard, pet jalan, गैस, पेट दर्द > eno, pudin hara, digene, hajmola, gas o fast
psyllium, isabgol, ईसबगोल, इसबगोल
condom, nirodh, कंडोम
shaving, shave, dadhi, hajamat, दाढ़ी, शेविंग, शेव, dadhi banane > beard
cough, khansi, खांसी, कफ, gala, gale, kharash, throat, khasi, गला, गले > honitus, adulsa, strepsils, lozenges, cough drops
pain relief, pain, dard, दर्द, पेन रिलीफ, kamar dard, badan dard, moch, कमर दर्द > balm, moov, iodex, volini, relispray, ortho
headache, sir dard, sar dard, सिर दर्द, सर दर्द > balm, saridon, disprin
prickly heat, ghamori, घमौरी, ghamoriya, garmi powder, thanda powder, गर्मी का पाउडर > dermicool, nycil, cool talc
laxative, kabz, kabj, कब्ज, pet saaf, pet saaf karne, constipation, पेट साफ > isabgol, kayam, pet safa, triphala
gripe water, janam ghutti, ghutti, जन्म घुट्टी, ग्राइप वाटर
ors, oral rehydration, ओआरएस > electral
inhaler, इनहेलर
massage oil, malish tel, मालिश तेल
wax, वैक्स
hair band, hair clip, hair pin, हेयर बैंड, हेयर पिन
alta, mahavar, आलता, महावर
datun, datoon, दातुन
cooling oil, cool oil, thanda tel, ठंडा तेल > navratna, himgange
cleanser, क्लींजर > face wash
foundation, फाउंडेशन
concealer, कंसीलर
toner, टोनर
shaving foam, शेविंग फोम
common cold, jukam, zukam, jukham, sardi, sardi jukam, nazla, जुकाम, सर्दी > vaporub, inhaler, cough, vicks
body lotion, badan lotion, sharir lotion
eyeliner, आईलाइनर
mascara, मस्कारा
compact, कॉम्पैक्ट
face bleach, bleach cream, ब्लीच क्रीम
`;

export const HOUSEHOLD_GOODS = `
detergent, kapde dhone, kapda dhone, डिटर्जेंट, कपड़े धोने, dhulai > surf, ariel, tide, ghadi, nirma, wheel, rin, henko
washing powder, detergent powder, kapde ka powder, kapde dhone ka powder, surf powder, kapda powder, वॉशिंग पाउडर, वाशिंग पाउडर, कपड़े धोने का पाउडर, sarf
detergent bar, detergent cake, washing soap, laundry soap, kapde ka sabun, kapde dhone ka sabun, kapda sabun, कपड़े का साबुन, कपड़े धोने का साबुन, कपड़ा साबुन > rin
fabric conditioner, fabric softener > comfort
fabric whitener, neel, nil, नील > ujala
starch, kalaf, stiffener, maad, कलफ > revive
bleach, ब्लीच
washing soda, kapde ka soda, धोने का सोडा
dishwash, dish wash, dishwashing, bartan sabun, bartan ka sabun, bartan dhone ka sabun, bartan dhone, bartan manjne, bartan bar, डिशवॉश, बर्तन साबुन, बर्तन का साबुन, बर्तन धोने का साबुन, बर्तन धोने, bartan liquid, bartan powder, bartan tikiya > vim, exo, pril, dish bar, pitambari
scrubber, scrub pad, scourer, steel wool, juna, jhama, जूना, स्क्रबर, गूंजा, bartan scrub, bartan juna, tar juna, kucha > scotch brite
sponge, स्पंज
cleaner, saaf karne, safai, क्लीनर, साफ करने, सफाई
floor cleaner, surface cleaner, phenyl, phenyle, finail, pocha liquid, farsh cleaner, pocha phenyl, फिनाइल, फिनायल, फ्लोर क्लीनर, farsh saaf karne, farsh dhone, pocha lagane, pocha dawa, फर्श क्लीनर, फर्श साफ करने > lizol, nimyle
toilet cleaner, टॉयलेट क्लीनर, toilet saaf karne, toilet dhone, latrine cleaner, sandas cleaner > harpic, domex
glass cleaner, sheesha saaf karne, kanch saaf karne, sheesha cleaner, शीशा साफ करने > colin
acid, tezab, तेजाब
broom, jhadu, jhaadu, jharu, zadu, buhari, झाड़ू, झाडू, बुहारी
mop, pocha, pochha, floor cloth, पोछा, पोंछा
wiper, वाइपर
duster, jhadan, डस्टर, झाड़न
dustpan, supdi, सुपड़ी
dustbin, kudedan, कूड़ेदान, डस्टबिन
garbage bag, dustbin bag, trash bag, kachra thaili, कचरा थैली, kachre thaili, kuda thaili, kude thaili, kachra bag, kachre bag, कचरे की थैली, कूड़े की थैली
carry bag, thaili, thaila, polythene, panni, थैली, थैला, पन्नी
bucket, balti, बाल्टी
mug, मग
air freshener, room freshener, freshener, room spray, रूम फ्रेशनर, kamre spray, kamra spray, khushbu spray, कमरे का स्प्रे > odonil, aer, ambi pur, airwick
naphthalene, moth balls, phenyl goli, नेफ्थलीन, फिनाइल गोली, kapoor goli, napthalene, damar goli
mosquito, machhar, machar, macchar, मच्छर, machchar, machharon, मच्छरों > good knight, good night, all out, mortein, odomos, maxo, mosquito repellent
coil, kachua, क्वाइल, कॉइल, कछुआ, machhar agarbatti, machhar batti, मच्छर अगरबत्ती > fast card
repellent, vaporiser, vapouriser, vaporizer, machhar machine, मच्छर मशीन > all out, good knight
insect killer, insecticide, keetnashak, kide maar, कीटनाशक, कीड़े मार, kide dawa, keede dawa, keede maar, कीड़े की दवा > hit, laxman rekha
cockroach, tilchatta, कॉकरोच, तिलचट्टा, roach, cockroaches, kakroch
rat, chuha, chuhe, चूहा, चूहे, chuho, chooha, mushak
matchbox, match box, matches, match stick, machis, maachis, diyasalai, माचिस, दियासलाई, माचीस > homelites
lighter, लाइटर
candle, mombatti, mombati, मोमबत्ती, कैंडल
kerosene, mitti ka tel, ghaslet, मिट्टी का तेल, केरोसिन
battery, batteries, cell, बैटरी, सेल > eveready, duracell
bulb, बल्ब
torch, टॉर्च
foil, फॉयल, फॉइल, roti foil, silver paper
tissue, napkin, टिशू, टिश्यू, नैपकिन, serviette, paper napkin
toilet paper, toilet roll, टॉयलेट पेपर
toothpick, टूथपिक
plate, thali, pattal, प्लेट, थाली, पत्तल
bowl, katori, dona, कटोरी, दोना
spoon, chammach, chamach, चम्मच
knife, chaku, chhuri, चाकू, छुरी
strainer, sieve, chalni, chhanni, छलनी, छन्नी
rope, rassi, sutli, रस्सी, सुतली, dori, डोरी
thread, dhaga, धागा
needle, sui, सुई
safety pin, सेफ्टी पिन
clothes clip, chimti, चिमटी
lock, tala, taala, ताला
umbrella, chhata, chhatri, छाता, छतरी
shoe polish, boot polish, जूता पॉलिश
slippers, chappal, चप्पल
socks, moje, moze, मोजे
towel, tauliya, gamcha, तौलिया, गमछा
blanket, kambal, कंबल
bedsheet, chadar, चादर
pillow, takiya, तकिया
mat, chatai, चटाई
hanger, हैंगर
wallet, purse, batua, बटुआ, पर्स
flask, thermos, थर्मस
glass, tumbler, gilas, गिलास, ग्लास, kanch, kaanch, कांच
cup, कप
rubber band, रबर बैंड
handkerchief, kerchief, hanky, rumal, रुमाल
balloon, gubbara, गुब्बारा, गुब्बारे
kite, patang, पतंग
killer, maar, marne, मार, मारने, kill, maarne
rat trap, chuhedani, चूहेदानी
ant, chinti, चींटी
toilet, latrine, टॉयलेट, लैट्रिन, sandas, shauchalay
stain remover, daag, daag nikalne, daag hatane, दाग, दाग निकालने, दाग हटाने > vanish
drain cleaner, nali cleaner, नाली क्लीनर > drainex, dranex
earthen cup, kulhad, kullad, कुल्हड़
earthen pot, matka, ghada, मटका, घड़ा
straw, स्ट्रॉ
doormat, paydan, पायदान
firecracker, patakha, patakhe, पटाखा, पटाखे
liquid detergent, kapde liquid, kapde dhone liquid, कपड़े का लिक्विड > matic liquid, genteel, ezee, safewash
mosquito racket, mosquito bat, machhar bat, machhar racket, मच्छर बैट
mosquito net, machhardani, मच्छरदानी
container, storage box, barni, बरनी
cooking pot, patila, bhagona, tope, पतीला, भगोना
tongs, chimta, चिमटा
soap case, soap dish, sabundani, साबुनदानी
`;

export const PUJA_GOODS = `
agarbatti, agarbathi, agarbati, incense, incense sticks, udbatti, अगरबत्ती
dhoop, dhup, dhoop batti, धूप, धूपबत्ती
camphor, kapoor, kapur, karpur, karpuram, कपूर
wick, batti, baati, bati, wati, vaat, cotton wicks, बत्ती, बाती, rui batti, phool batti, lambi batti, jyot, रुई की बत्ती, फूल बत्ती
diya, deepak, deep, lamp, diye, deeya, दीया, दिया, दीपक, दीये, दिए
lamp oil, puja oil, pooja oil, deepam oil, diya tel, पूजा तेल, diye tel, deepak tel, दीये का तेल
kumkum, roli, kunku, कुमकुम, रोली
vermilion, sindoor, sindur, सिंदूर
sacred thread, kalava, kalawa, mauli, moli, raksha sutra, कलावा, मौली, रक्षा सूत्र
janeu, जनेऊ
havan samagri, hawan samagri, हवन सामग्री, puja samagri, pooja samagri
loban, sambrani, benzoin, लोबान
guggal, guggul, गूगल, गुग्गुल
gangajal, ganga jal, गंगाजल
gulal, abir, abeer, गुलाल, अबीर
rangoli, रंगोली
batasha, batashe, बताशा, बताशे
chunri, chunari, चुनरी
rakhi, राखी
akshat, अक्षत
ashtagandha, अष्टगंध
cow dung cake, upla, kanda upla, उपला, उपले
lotus seed beads, kamal gatta, कमलगट्टा
garland, mala, माला
red ochre, geru, गेरू
`;

export const STATIONERY = `
pen, kalam, पेन, कलम
pencil, पेंसिल
eraser, rubber, रबर, रबड़, mitane
sharpener, शार्पनर, कटर, cutter, chhilni
notebook, copy, register, कॉपी, कापी, नोटबुक, रजिस्टर, note book, kapi, long book, exercise book
paper, kagaz, kagaj, कागज, पेपर
envelope, lifafa, लिफाफा
glue, adhesive, gond, गोंद, chipkane, gum bottle > fevicol, fevikwik, fevistick
tape, cello tape, टेप
scissors, kainchi, कैंची
ruler, scale, स्केल
ink, syahi, स्याही
chalk, चॉक
crayon, क्रेयॉन
playing cards, tash, ताश
`;
