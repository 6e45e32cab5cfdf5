// Model-labelled searches of `CATALOG`, on which the search was tuned.
import { parseTable } from './catalog';

/** Columns: the query, the area on the user's chip if any, and the intended group. */
const QUERIES = `
hike | Leeds | Aire Valley Ramblers
walking | Leeds | Aire Valley Ramblers
Leeds | | Aire Valley Ramblers
hiking group | Leeds | Aire Valley Ramblers
hiking leeds | | Aire Valley Ramblers
walks near leeds | | Aire Valley Ramblers
hikers in west yorkshire | | Aire Valley Ramblers
hill walking near me | Leeds | Aire Valley Ramblers
dales | | Aire Valley Ramblers
rambling | | Aire Valley Ramblers
hikng leeds | | Aire Valley Ramblers
north flet | | Fleet North
fleet north | | Fleet North
drivers newcastle | | Fleet North
freight | Newcastle | Fleet North
lorry | Doncaster | Long Haul Lounge
lorry drivers | Doncaster | Long Haul Lounge
hgv doncaster | | Long Haul Lounge
truck stops | | Long Haul Lounge
longhaul | | Long Haul Lounge
bike | Bristol | Sunday Spinners
cycle | Bristol | Sunday Spinners
cyclists bristol | | Sunday Spinners
bike rides in bristol | | Sunday Spinners
sunday spiners | | Sunday Spinners
motorbike bristol | | Iron Horse Motorcycle Club
bikers | Bristol | Iron Horse Motorcycle Club
track days | | Iron Horse Motorcycle Club
cabbies | Manchester | Night Cabs
manchester taxis | | Night Cabs
taxi manchster | | Night Cabs
uber drivers manchester | | Night Cabs
sea fishing whitby | | Harbour Anglers
harbor anglers | | Harbour Anglers
fishermen | Whitby | Harbour Anglers
snowboarding | | Powder Hounds
ski cairngorms | | Powder Hounds
skiers | | Powder Hounds
learn spanish | | Café Polyglot
cafe polyglot | | Café Polyglot
language exchange edinburgh | | Café Polyglot
french for beginners | | Café Polyglot
mums | Reading | School Run Parents
school run | | School Run Parents
parenting | Reading | School Run Parents
chefs glastonbury | | Festival Kitchen Crew
festival caterers | | Festival Kitchen Crew
landlords | London | Riverside Caretakers
caretaker | | Riverside Caretakers
building maintenance london | | Riverside Caretakers
courier | Norwich | Parcel Run East
delivery drivers norwich | | Parcel Run East
parcels east | | Parcel Run East
photographers brighton | | Golden Hour
camera club | Brighton | Golden Hour
portrait photos | | Golden Hour
book club oxford | | Between the Covers
reading group | Oxford | Between the Covers
crime novels | | Between the Covers
science fiction | | Between the Covers
dog walking | Sheffield | Muddy Paws
dogs sheffield | | Muddy Paws
puppy | Sheffield | Muddy Paws
spaniel | | Muddy Paws
vegetarian recipes | | One Pot Wonders
baking | Cardiff | One Pot Wonders
sourdough | | One Pot Wonders
allotment | | Plot 42
gardeners nottingham | | Plot 42
seed swap | | Plot 42
crimp and crux | | Crimp & Crux
bouldering sheffield | | Crimp & Crux
rock climbers peak district | | Crimp & Crux
vans & trails | | Vans and Trails
campervan lake district | | Vans and Trails
wild camping | Keswick | Vans and Trails
4x4 | Brecon | Green Laners
land rover | | Green Laners
off road brecon | | Green Laners
bouncers | | Door Team Six
security guards liverpool | | Door Team Six
builders | | Hard Hats
scaffolders birmingham | | Hard Hats
hardhats | | Hard Hats
farmers | | Lambing Watch
sheep farm | | Lambing Watch
startups | | Founders Breakfast
entrepreneurs cambridge | | Founders Breakfast
charity glasgow | | Helping Hands
food bank | | Helping Hands
volunteer | Glasgow | Helping Hands
football | Leicester | Five-a-side Fridays
five a side | | Five-a-side Fridays
5 a side football | | Five-a-side Fridays
musicians belfast | | Open Mic Collective
open mike | | Open Mic Collective
songwriting | | Open Mic Collective
minecraft | | Respawn Point
fortnite squad | | Respawn Point
jogging | York | Dawn Pacers
marathon training | | Dawn Pacers
sailing | Southampton | Solent Skippers
yacht crew | | Solent Skippers
council croydon | | Ward Wardens
pothole | | Ward Wardens
backpackers hostels | | Shoestring Nomads
nomad | | Shoestring Nomads
wild swimming | | Cold Water Dippers
sea swimmers | | Cold Water Dippers
birdwatching | | Hide and Beak
hide & beak | | Hide and Beak
movies | | Back Row
cinema leeds | | Back Row
knitting | | Stitch Circle
quilting bath | | Stitch Circle
gym coventry | | Iron Hour
workout buddies | Coventry | Iron Hour
coding | | Null Pointers
python programmers | | Null Pointers
drawing | | Urban Sketchers
watercolor painting | | Urban Sketchers
pub quiz | | Quiz Night Regulars
quizz night | | Quiz Night Regulars
rock and roll | | Rock & Roll Dancers
rock n roll dancing | | Rock & Roll Dancers
st johns | | St. John's First Aiders
first aid | | St. John's First Aiders
koeln | | Wanderfreunde Köln
koln wandern | | Wanderfreunde Köln
eifel | | Wanderfreunde Köln
taxi münchen | | Taxi Zentrale Muenchen
munchen flughafen | | Taxi Zentrale Muenchen
grosse radtour | | Große Radtour
duesseldorf | | Große Radtour
aarhus | | Århus Løbeklub
loebeklub | | Århus Løbeklub
randonneurs isere | | Randonneurs de l'Isère
montagne grenoble | | Randonneurs de l'Isère
camionero sevilla | | Camioneros del Sur
trafico | | Camioneros del Sur
sao paulo motoboy | | Motoboys São Paulo
lodz | | Kierowcy Łódź
istanbul balikci | | İstanbul Balıkçıları
москва такси | | Такси Москва
такси моксва | | Такси Москва
пробки | | Такси Москва
رحله | | رحلة الصحراء
مدرسه الطبخ | | مدرسة الطبخ
القاهره | | مدرسة الطبخ
はいきんぐ | | 東京ハイキング
高尾山 | | 東京ハイキング
サクラ | | さくらカメラ部
京都 かめら | | さくらカメラ部
登山 | | 北京登山俱乐部
长城 | | 北京登山俱乐部
朝阳 | | 北京登山俱乐部
자전거 | | 서울 자전거
한강 | | 서울 자전거
दिल्ली | | दिल्ली ड्राइवर
#wildlife | | Hide and Beak
hill walkers leeds | | Aire Valley Ramblers
yorkshire dales walks | | Aire Valley Ramblers
looking for a hiking club in leeds | | Aire Valley Ramblers
anyone want to go hiking | Leeds | Aire Valley Ramblers
hikking leds | | Aire Valley Ramblers
ramblers association | | Aire Valley Ramblers
fell walking | Leeds UK | Aire Valley Ramblers
hikes | Leeds LS6 | Aire Valley Ramblers
hikes near me | leeds england | Aire Valley Ramblers
truckies doncaster | | Long Haul Lounge
lorry drivers uk | Doncaster | Long Haul Lounge
long-haul truckers | | Long Haul Lounge
road cycling bristol | | Sunday Spinners
bristol bikeriders | | Sunday Spinners
motorbiking in bristol | | Iron Horse Motorcycle Club
manchester cabbies | | Night Cabs
taxis manchster | | Night Cabs
cairngorm skiers | | Powder Hounds
practice spanish | | Café Polyglot
learn french edinburgh | | Café Polyglot
mums in reading | | School Run Parents
sci-fi book club oxford | | Between the Covers
dog walkers sheffield | | Muddy Paws
dogwalking | | Muddy Paws
veggie cooking | Cardiff | One Pot Wonders
peak district climbers | | Crimp & Crux
crimp n crux | | Crimp & Crux
landrover | | Green Laners
scaffolders | | Hard Hats
foodbank | | Helping Hands
5 a side | | Five-a-side Fridays
door team 6 | | Door Team Six
watercolor | | Urban Sketchers
wild swimming cornwall | | Cold Water Dippers
saint johns first aid | | St. John's First Aiders
rock'n'roll | | Rock & Roll Dancers
wandern koeln | | Wanderfreunde Köln
taxi munchen | | Taxi Zentrale Muenchen
radtouren duesseldorf | | Große Radtour
randonnée grenoble | | Randonneurs de l'Isère
istanbul balik | | İstanbul Balıkçıları
таксисты москвы | | Такси Москва
такси в москве | | Такси Москва
رحلات صحراء | | رحلة الصحراء
طبخ القاهره | | مدرسة الطبخ
ﾊｲｷﾝｸﾞ | | 東京ハイキング
北京徒步 | | 北京登山俱乐部
자전거 동호회 | | 서울 자전거`;

export const LABELLED_QUERIES = parseTable(QUERIES).map(([q, area, expectedName]) => ({
  q,
  area,
  expectedName,
}));
