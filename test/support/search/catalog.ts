// 300 public groups: those that the labelled queries look for, among larger ones in other cities.

const CATALOG_SIZE = 300;

/** Columns: name, tags, language, area, description. */
const NAMED_GROUPS = `
Aire Valley Ramblers | hiking | en | Leeds, West Yorkshire | Sunday routes in the Dales, with lifts from the station. Newcomers welcome.
Fleet North | logistics driving | en | Newcastle | Dispatch and road closures for the northern depots.
Long Haul Lounge | trucking | en | Doncaster | Road reports, truck stops and chatter from the cab.
Sunday Spinners | cycling | en | Bristol | Easy loops with a cake stop. Nobody gets dropped.
Iron Horse Motorcycle Club | motorcycles | en | Bristol | Ride-outs, track days and garage nights.
Night Cabs | taxi | en | Manchester | Ranks, closures and company for the late shift.
Harbour Anglers | fishing boating | en | Whitby | Tides, bait and who is taking a boat out.
Powder Hounds | skiing | en | Aviemore | Snow reports from the first lift in the Cairngorms.
Café Polyglot | languages | en | Edinburgh | Practise Spanish, French or German out loud. Beginners welcome.
School Run Parents | family | en | Reading | Running late? Someone here can fetch yours too.
Festival Kitchen Crew | catering events | en | Glastonbury | Chefs and servers for the summer weekends.
Riverside Caretakers | property | en | London | Building staff lend each other tools and keys.
Parcel Run East | delivery | en | Norwich | Forty stops a day on the eastern rounds.
Golden Hour | photography | en | Brighton | Sunrise shoots on the pier, and honest critique of portraits.
Between the Covers | books | en | Oxford | One novel a month. Mostly crime and science fiction.
Muddy Paws | pets walking | en | Sheffield | Morning meet-ups in the park for spaniels and their humans.
One Pot Wonders | cooking | en | Cardiff | Cheap vegetarian suppers and sourdough rescue.
Plot 42 | gardening | en | Nottingham | Seed swaps, compost and the war on slugs.
Crimp & Crux | climbing | en | Sheffield | Belay partners for gritstone in the Peak District.
Vans and Trails | camping offroad | en | Keswick | Sleep where the view is, around the Lake District.
Green Laners | offroad | en | Brecon | Byways, winches and Land Rovers.
Door Team Six | security | en | Liverpool | Licensed staff covering the city's venues.
Hard Hats | construction | en | Birmingham | Cranes, concrete pours and scaffolding.
Lambing Watch | farming | en | Hexham | Help through the night for hill flocks.
Founders Breakfast | business | en | Cambridge | Pitch practice and introductions to investors.
Helping Hands | volunteering | en | Glasgow | Shifts at the food bank and the winter shelter.
Five-a-side Fridays | sports | en | Leicester | We are always one goalkeeper short.
Open Mic Collective | music | en | Belfast | Songwriters share new work and find a drummer.
Respawn Point | gaming | en | | Squads for Minecraft and Fortnite every evening.
Dawn Pacers | running | en | York | Training for a first half marathon.
Solent Skippers | boating | en | Southampton | Crew wanted, moorings and weather windows.
Ward Wardens | government | en | Croydon | Potholes, fly-tipping and flood response.
Shoestring Nomads | travel | en | | Hostels, night trains and visa tips.
Cold Water Dippers | swimming | en | Penzance | In the sea at seven, all year round.
Hide and Beak | wildlife | en | Norfolk | Rare sightings on the marshes.
Back Row | films | en | Leeds | We watch one classic a week and argue about it.
Stitch Circle | crafts | en | Bath | Bring your yarn. Quilters welcome too.
Iron Hour | fitness | en | Coventry | Spotters and early sessions before work.
Null Pointers | technology | en | London | Python, robots and side projects.
Urban Sketchers | art | en | Dundee | Pens and watercolour on location.
Quiz Night Regulars | events | en | Derby | A pub team that needs a history buff.
Rock & Roll Dancers | music | en | Blackpool | Jive lessons in the ballroom.
St. John's First Aiders | volunteering events | en | Exeter | Medical cover for fairs and races.
Wanderfreunde Köln | hiking | de | Köln | Jeden Samstag in die Eifel oder ins Siebengebirge.
Taxi Zentrale Muenchen | taxi | de | München | Flughafen, Messe und Nachtschicht.
Große Radtour | cycling | de | Düsseldorf | Feierabendrunde am Rhein.
Århus Løbeklub | running | da | Århus | Intervaller hver tirsdag.
Randonneurs de l'Isère | hiking | fr | Grenoble | Sorties en montagne le dimanche.
Camioneros del Sur | trucking | es | Sevilla | Avisos de tráfico y áreas de descanso.
Motoboys São Paulo | delivery motorcycles | pt | São Paulo | Entregas, trânsito e oficinas.
Kierowcy Łódź | driving | pl | Łódź | Korki i objazdy.
İstanbul Balıkçıları | fishing | tr | İstanbul | Boğaz'da olta.
Такси Москва | taxi | ru | Москва | Заказы, пробки и аэропорты.
رحلة الصحراء | offroad | ar | دبي | قيادة على الرمال كل جمعة
مدرسة الطبخ | cooking | ar | القاهرة | وصفات منزلية
東京ハイキング | hiking | ja | 東京 | 週末に高尾山を歩きます。
さくらカメラ部 | photography | ja | 京都 | お寺と紅葉を撮影します。
北京登山俱乐部 | climbing | zh | 北京市朝阳区 | 每周末一起去长城徒步。
서울 자전거 | cycling | ko | 서울 | 한강에서 야간 라이딩
दिल्ली ड्राइवर | driving | hi | दिल्ली | ट्रैफिक की जानकारी`;

const CITIES = [
  ['Mumbai', 'hi'],
  ['Munich', 'de'],
  ['Beijing', 'zh'],
  ['Toronto', 'en'],
  ['Sydney', 'en'],
  ['Nairobi', 'sw'],
  ['Denver', 'en'],
  ['Lisbon', 'pt'],
  ['Cape Town', 'en'],
  ['North Vancouver', 'en'],
  ['New York', 'en'],
  ['Oslo', 'no'],
];

/** Columns: name, tags, description. Each of `CITIES` has one of each. */
const COMMON_GROUPS = `
Hikers | hiking camping | Day hikes and overnight trips.
Hiking Group | hiking travel | Weekend trails for all levels.
Trail Crew | hiking running | Up the hills before breakfast.
City Walks | walking | A walking tour every Sunday.
Taxi Drivers | taxi driving | Airport queues and night fares.
Fleet | logistics trucking | Dispatch for our depots.
Couriers | delivery cycling | Parcels across town.
Motorcycle Riders | motorcycles | Weekend rides and repairs.
Cycling Club | cycling sports | Road and gravel rides.
Runners | running fitness | From first steps to race day.
Anglers | fishing | Lakes, rivers and the coast.
Families | family | Playgrounds and days out.
Photo Club | photography | Street and landscape pictures.
Book Club | books | We read and talk.
Dog Owners | pets | Parks, vets and sitters.
Foodies | cooking catering | Recipes and new restaurants.
Gamers | gaming | Co-op nights.
Live Music | music events | Gigs this week.
Volunteers | volunteering | Lend a hand nearby.
Language Exchange | languages | Conversation practice.`;

export const parseTable = (table: string) =>
  table
    .trim()
    .split('\n')
    .map((line) => line.split('|').map((cell) => cell.trim()));

const namedGroups = parseTable(NAMED_GROUPS).map(([name, tags, language, area, description]) => ({
  name,
  tags: tags.split(' '),
  language,
  area: area || null,
  description,
  memberCount: 8,
}));

const commonGroups = CITIES.flatMap(([city, language], cityIndex) =>
  parseTable(COMMON_GROUPS).map(([name, tags, description]) => ({
    name: `${city} ${name}`,
    tags: tags.split(' '),
    language,
    area: city,
    description,
    memberCount: 200 - 10 * cityIndex,
  })),
);

export const CATALOG = [...namedGroups, ...commonGroups].slice(0, CATALOG_SIZE);
