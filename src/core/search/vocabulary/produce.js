export const VEGETABLES = `
vegetable, veg, sabzi, sabji, subzi, tarkari, सब्जी, सब्जियां, तरकारी, वेज, sabziyan > mix veg
potato, potatoes, aloo, alu, aalu, aaloo, batata, bateta, आलू, बटाटा, पोटैटो
onion, pyaz, pyaaz, pyaj, piyaz, kanda, प्याज, कांदा, अनियन
tomato, tomatoes, tamatar, टमाटर, टोमैटो, टोमेटो
garlic, lahsun, lehsun, lasun, lahsan, lehsan, lassan, लहसुन, लहसन, गार्लिक
ginger, adrak, adrakh, अदरक, जिंजर, adarak
green chilli, hari mirch, hari mirchi, हरी मिर्च, हरी मिर्ची
coriander leaves, green coriander, hara dhaniya, dhaniya patta, dhaniya patti, हरा धनिया, धनिया पत्ती
mint, pudina, podina, पुदीना, मिंट
curry leaves, curry leaf, kadi patta, kari patta, curry patta, meetha neem, करी पत्ता, कढ़ी पत्ता, कड़ी पत्ता
lemon, lime, nimbu, neembu, limbu, nibu, nimboo, नींबू, नीबू, निम्बू, लेमन, लाइम, nimbo, citrus
okra, lady finger, ladies finger, ladys finger, bhindi, bhendi, भिंडी, लेडी फिंगर
brinjal, eggplant, aubergine, baingan, baigan, bengan, vangi, bhata, wangi, बैंगन, बैगन, भटा, bengun
cauliflower, phool gobhi, phool gobi, ful gobi, gobhi, gobi, फूल गोभी, गोभी, गोबी
cabbage, patta gobhi, patta gobi, band gobhi, band gobi, kobi, पत्ता गोभी, बंद गोभी
broccoli, ब्रोकली
capsicum, bell pepper, shimla mirch, simla mirch, shimla mirchi, शिमला मिर्च
carrot, gajar, गाजर, कैरट
radish, mooli, muli, मूली
beetroot, beet, chukandar, चुकंदर
turnip, shalgam, shaljam, शलजम, शलगम
cucumber, kheera, khira, kakdi, kakri, kheere, खीरा, ककड़ी, खीरे, कुकुंबर, kakadi
bottle gourd, lauki, loki, ghiya, dudhi, doodhi, लौकी, घिया, दूधी, kaddu lauki
bitter gourd, karela, karele, करेला, करेले
ridge gourd, sponge gourd, turai, tori, torai, taroi, dodka, nenua, galka, ghosale, gilki, jhinga tori, तोरई, तुरई, तोरी, नेनुआ, गिलकी
snake gourd, chichinda, padwal, चिचिंडा
pointed gourd, parwal, parval, परवल
ivy gourd, tindora, tendli, tondli, kundru, coccinia, kundri, कुंदरू, टिंडोरा, कुंदरी
apple gourd, tinda, tinde, टिंडा, टिंडे
ash gourd, petha, पेठा
pumpkin, kaddu, sitaphal, kashiphal, bhopla, kohda, kumhda, कद्दू, काशीफल, कोहड़ा, पंपकिन
spinach, palak, पालक
greens, saag, साग > palak, spinach, bathua, chaulai
bathua, बथुआ
amaranth leaves, chaulai, चौलाई
dill, shepu, suva, सुवा
spring onion, green onion, hara pyaz, hari pyaz, हरा प्याज, हरी प्याज
beans, bean, phali, fali, sem, french beans, farasbi, फली, सेम, बीन्स, बींस, sem phali, सेम फली
cluster beans, gawar, guar, gavar, ग्वार, ग्वार फली
drumstick, sahjan, sehjan, moringa, shevga, sahjan phali, सहजन, सहजन फली
sweet potato, shakarkand, shakarkandi, ratalu, शकरकंद, शकरकंदी
colocasia, taro, arbi, arvi, अरबी, अरवी, ghuiya, घुइयां
yam, suran, jimikand, सूरन, जिमीकंद
jackfruit, kathal, कटहल
lotus stem, kamal kakdi, कमल ककड़ी
mushroom, khumb, khumbi, मशरूम, खुंभी
sweet corn, स्वीट कॉर्न, meethi makai, meetha bhutta, american corn, makke dane, makai dana, मक्के के दाने
baby corn, बेबी कॉर्न
raw banana, kachha kela, कच्चा केला
raw mango, kairi, kachha aam, keri, कैरी, कच्चा आम
lettuce, salad patta, सलाद पत्ता
zucchini, जुकिनी
mustard greens, sarson saag, सरसों साग
broad beans, papdi beans, bakla, बाकला
knol khol, kohlrabi, ganth gobhi, गांठ गोभी
spiny gourd, kantola, kakoda, ककोड़ा
raw papaya, kachha papita, कच्चा पपीता
raw turmeric, kachi haldi, कच्ची हल्दी
celery, ajmod, अजमोद
parsley, पार्सले
lemongrass, gavti chaha, लेमन ग्रास
baby potato, chhota aloo, chhote aloo, छोटा आलू, छोटे आलू
`;

export const FRUIT = `
fruit, phal, fal, फल, फ्रूट, phalo, phalon, फलों
apple, seb, saib, सेब, एप्पल
banana, kela, kele, केला, केले, बनाना
mango, mangoes, aam, आम, मैंगो > alphonso, hapus, dasheri, langda
orange, santra, santara, santre, narangi, संतरा, संतरे, नारंगी, ऑरेंज > kinnow
sweet lime, mosambi, mausambi, mausami, musambi, मौसंबी, मौसमी, मोसंबी
grape, angoor, angur, अंगूर, ग्रेप्स
pomegranate, anar, anaar, dalimb, अनार, पोमेग्रेनेट
guava, amrood, amrud, peru, अमरूद, ग्वावा
papaya, papita, papite, पपीता, पपीते, पपाया
pineapple, ananas, अनानास, अनन्नास, पाइनएप्पल
watermelon, tarbooz, tarbuj, tarbuz, kalingad, तरबूज
muskmelon, kharbooja, kharbuja, kharbuj, खरबूजा
pear, nashpati, naspati, नाशपाती
peach, aadu, aadoo, आड़ू
plum, aloo bukhara, आलू बुखारा
sapota, chikoo, chiku, chickoo, chikku, चीकू
custard apple, sharifa, sitaphal, शरीफा, सीताफल
lychee, litchi, lichi, लीची
jamun, black plum, जामुन
jujube, ber, बेर
gooseberry, amla, awla, aonla, anwla, आंवला, आवला, आमला
wood apple, bael, बेल
coconut, nariyal, narial, naariyal, naral, नारियल, कोकोनट
sugarcane, ganna, ganne, ikh, गन्ना, गन्ने, ईख
water chestnut, singhara, singhada, singoda, सिंघाड़ा, सिंघाड़े
strawberry, स्ट्रॉबेरी
cherry, चेरी
kiwi, कीवी
avocado, एवोकाडो
tender coconut, daab, hara nariyal, pani nariyal, डाब, हरा नारियल, पानी नारियल
mulberry, shahtoot, शहतूत
star fruit, kamrakh, कमरख
karonda, करौंदा
phalsa, falsa, फालसा
cape gooseberry, rasbhari, रसभरी
blueberry, ब्लूबेरी
dragon fruit, ड्रैगन फ्रूट
`;

// Plants that give their name to soaps, oils and incense.
export const HERBS = `
rose, gulab, गुलाब, रोज, gulaab
jasmine, chameli, चमेली, जैस्मिन, juhi, जूही
mogra, मोगरा > jasmine
sandal, sandalwood, chandan, चंदन, सैंडल, chandanam
marigold, genda, गेंदा
lavender, लैवेंडर
neem, नीम
basil, tulsi, तुलसी
aloe vera, aloe, ghritkumari, एलोवेरा, घृतकुमारी
soapnut, reetha, ritha, aritha, रीठा
shikakai, शिकाकाई
giloy, गिलोय
ashwagandha, अश्वगंधा
kewra, kevda, केवड़ा
vetiver, khus, खस
betel leaf, paan, पान
vanilla, वनीला
charcoal, coal, koyla, कोयला
haritaki, harad, harde, हरड़
bibhitaki, baheda, बहेड़ा
bhringraj, भृंगराज
brahmi, ब्राह्मी
hibiscus, gudhal, गुड़हल
lotus, kamal, कमल
eucalyptus, nilgiri, नीलगिरी
flower, floral, phool, फूल, phoolon, फूलों
`;
