// What other kinds of shop sell. Each is a word in its own right, so it finds a product of that name and is never
// taken for a slip of the finger: "ladder" is not Lather, nor "chair" chai.
export const OTHER_TRADES = `
ladder, seedhi, सीढ़ी
hammer, hathoda, हथौड़ा
screwdriver, pechkas, पेचकस
screw
pliers
spanner
wrench
drill
bolt
hinge
handle
hook
chain
key, chabi, चाबी
cement, सीमेंट
paint, पेंट
putty
primer
varnish
thinner
brick
tile
marble
plywood
timber
pipe, पाइप
hose
valve
pump
motor
tank
shovel
axle
wire, वायर
cable, केबल
switch, स्विच
socket
plug
holder
fuse
charger, चार्जर
adapter
mobile, phone, मोबाइल, फोन
earphone, headphone
speaker
remote, रिमोट
laptop
computer
keyboard
mouse
printer
camera
radio
television
fridge
cooler, कूलर
heater, हीटर
geyser
pankha, पंखा
blender
grinder
toaster
oven
stove, chulha, चूल्हा
cylinder, सिलेंडर
burner
kettle, ketli, केतली
cooker, कुकर
kadhai, kadai, wok, कड़ाही
tawa, तवा
belan, बेलन
ladle, karchhi, करछी
fork
grater, kaddukas, कद्दूकस
peeler
tiffin, टिफिन
basket, tokri, टोकरी
barrel
drum
chair, kursi, कुर्सी
table, टेबल
stool
bench
sofa
desk
shelf
rack
cupboard, almirah, अलमारी
mattress, gadda, गद्दा
quilt, razai, रजाई
cushion
curtain, parda, पर्दा
carpet
clock, watch, ghadi, घड़ी
frame
poster
calendar
shirt, kameez, शर्ट, कमीज
trouser, pant
jeans, जींस
shorts
saree, sari, साड़ी
kurta, कुर्ता
blouse
dupatta, दुपट्टा
lungi, लुंगी
vest, baniyan, बनियान
sweater, स्वेटर
jacket
coat
raincoat
shawl
scarf
gloves
topi, टोपी
belt, बेल्ट
button
zipper
ribbon
wool
shoes, joota, जूता, जूते
boots
purse, पर्स
suitcase
bangle, choodi, चूड़ी
necklace
earring
spectacles, chashma, चश्मा
helmet, हेलमेट
tyre, टायर
cycle, bicycle, साइकिल
scooter
petrol, पेट्रोल
diesel, डीजल
grease
ticket, टिकट
stamp
marker
stapler
folder
file
register, रजिस्टर
calculator
compass
slate
sticker
magazine
newspaper, akhbar, अखबार
doll, gudiya, गुड़िया
puzzle
racket
shuttle
whistle
rocket
whisky, व्हिस्की
vodka
brandy
liquor, sharab, शराब
syringe
thermometer
fertiliser, fertilizer
pesticide
fodder
`;
