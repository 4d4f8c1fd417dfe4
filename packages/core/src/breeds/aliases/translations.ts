/**
 * By breed id: German, French and Spanish names, in that order, where they differ from the English
 * name and nicknames. Model-labelled.
 */
export const TRANSLATIONS: Readonly<Record<string, string>> = {
  'labrador-retriever': 'Labbi, Retriever du Labrador, Cobrador de Labrador, Perro labrador',
  'french-bulldog': 'Französische Bulldogge, Bouledogue français, Bulldog francés',
  'golden-retriever': 'Cobrador dorado',
  'german-shepherd':
    'Deutscher Schäferhund, Schäferhund, Altdeutscher Schäferhund, Berger allemand, Pastor alemán, Ovejero alemán',
  dachshund:
    'Dackel, Teckel, Rauhaardackel, Rauhhaardackel, Kurzhaardackel, Langhaardackel, Chien saucisse, Perro salchicha',
  poodle: 'Pudel, Kleinpudel, Mittelpudel, Caniche, Caniche moyen, Caniche mediano',
  'border-collie': 'Collie de la frontera',
  'english-cocker-spaniel':
    'Englischer Cocker Spaniel, Cocker anglais, Cocker spaniel anglais, Cocker inglés, Cocker spaniel inglés',
  chihuahua: 'Chihuahueño',
  'staffordshire-bull-terrier': 'Staffordshire Bullterrier, Staffordshire bull terrier inglés',
  bulldog: 'Englische Bulldogge, Bouledogue anglais, Bulldog anglais, Bulldog inglés',
  'yorkshire-terrier': 'Terrier du Yorkshire',
  'cavalier-king-charles-spaniel': 'Épagneul Cavalier King Charles',
  'australian-shepherd':
    'Australischer Schäferhund, Berger australien, Pastor australiano, Pastor ovejero australiano',
  'siberian-husky': 'Sibirischer Husky, Husky sibérien, Husky de Sibérie, Husky siberiano',
  pug: 'Mops, Carlin, Carlino, Doguillo',
  pomeranian:
    'Pommerscher Spitz, Spitz nain, Loulou de Poméranie, Pomerania, Lulú de Pomerania, Spitz enano',
  'english-springer-spaniel':
    'Englischer Springer Spaniel, Springer anglais, Springer spaniel anglais, Springer spaniel inglés',
  boxer: 'Boxer allemand, Bóxer alemán',
  'miniature-schnauzer': 'Schnauzer nain, Schnauzer miniatura, Schnauzer enano',
  'pembroke-welsh-corgi': 'Corgi gallois, Corgi galés de Pembroke',
  'american-pit-bull-terrier':
    'Amerikanischer Pitbull Terrier, Pitbull terrier américain, Pit bull terrier americano',
  'german-shorthaired-pointer':
    'Deutscher Kurzhaariger Vorstehhund, Braque allemand, Braque allemand à poil court, Braco alemán, Braco alemán de pelo corto',
  'bernese-mountain-dog':
    'Bouvier bernois, Boyero de Berna, Bernés de la montaña, Boyero de montaña bernés',
  maltese: 'Malteser, Bichon maltais, Maltais, Bichón maltés, Maltés',
  'great-dane': 'Dogge, Dogue allemand, Grand danois, Gran danés, Dogo alemán',
  'cane-corso': 'Italienischer Corso-Hund, Chien de cour italien, Mastín italiano, Corso italiano',
  'miniature-dachshund':
    'Zwergdackel, Zwergteckel, Kaninchenteckel, Kaninchendackel, Teckel nain, Teckel miniatura, Teckel enano, Salchicha mini',
  whippet: 'Lévrier whippet, Lebrel whippet',
  'west-highland-white-terrier': 'Terrier blanc du West Highland, Terrier blanco de West Highland',
  'boston-terrier': 'Terrier de Boston',
  havanese: 'Havaneser, Havanais, Bichón habanero, Habanero',
  'bichon-frise': 'Gelockter Bichon, Bichon à poil frisé, Bichón de pelo rizado',
  greyhound: 'Englischer Windhund, Lévrier anglais, Galgo inglés, Lebrel inglés',
  'shetland-sheepdog':
    'Shetland Schäferhund, Berger des Shetland, Pastor de Shetland, Pastor de las islas Shetland',
  'belgian-malinois':
    'Belgischer Schäferhund Malinois, Berger belge malinois, Berger malinois, Pastor belga malinois',
  'belgian-shepherd': 'Belgischer Schäferhund, Berger belge, Pastor belga',
  vizsla: 'Ungarischer Vorstehhund, Braque hongrois, Braco húngaro',
  'toy-poodle': 'Toypudel, Caniche toy',
  'miniature-poodle': 'Zwergpudel, Caniche nain, Caniche enano, Caniche miniatura',
  'standard-poodle':
    'Großpudel, Königspudel, Caniche royal, Grand caniche, Caniche gigante, Caniche grande, Caniche estándar',
  'american-staffordshire-terrier':
    'Amerikanischer Staffordshire Terrier, Staffordshire terrier américain, Staffordshire terrier americano, American Stanford',
  'australian-cattle-dog':
    'Australischer Treibhund, Bouvier australien, Boyero australiano, Pastor ganadero australiano',
  'american-cocker-spaniel':
    'Amerikanischer Cocker Spaniel, Cocker américain, Cocker spaniel américain, Cocker americano, Cocker spaniel americano',
  dalmatian: 'Dalmatiner, Dalmatien, Dálmata',
  weimaraner: 'Weimaraner Vorstehhund, Braque de Weimar, Braco de Weimar',
  'rhodesian-ridgeback':
    'Rhodesischer Ridgeback, Chien de Rhodésie à crête dorsale, Crestado rodesiano, Crestado de Rodesia',
  samoyed: 'Samojede, Samoyède, Samoyedo',
  newfoundland: 'Neufundländer, Terre-Neuve, Terranova',
  'saint-bernard': 'St. Bernhardshund, San Bernardo',
  akita: 'Japanischer Akita, Akita japonais, Akita japonés',
  'american-akita': 'Amerikanischer Akita, Akita américain, Akita americano',
  'rough-collie':
    'Langhaarcollie, Schottischer Schäferhund, Colley, Colley à poil long, Berger écossais, Collie de pelo largo, Pastor escocés',
  'bull-terrier': 'Bull terrier anglais, Bull terrier inglés',
  mastiff: 'Englischer Mastiff, Mâtin anglais, Dogue anglais, Mastín inglés',
  'american-bully': 'Bully américain, Bully americano',
  'american-bulldog': 'Amerikanische Bulldogge, Bouledogue américain, Bulldog americano',
  brittany: 'Bretonischer Spaniel, Bretonischer Vorstehhund, Spaniel bretón, Bretón',
  papillon:
    'Kontinentaler Zwergspaniel, Schmetterlingshündchen, Épagneul nain continental, Épagneul papillon, Spaniel continental enano',
  'alaskan-malamute': "Malamute de l'Alaska, Malamute de Alaska",
  'irish-setter': 'Irischer Setter, Setter irlandais, Setter irlandés',
  'english-setter': 'Englischer Setter, Setter anglais, Setter inglés',
  'shar-pei': 'Chinesischer Faltenhund',
  'scottish-terrier': 'Schottischer Terrier, Terrier écossais, Terrier escocés',
  'miniature-pinscher': 'Rehpinscher, Pinscher nain, Pinscher miniatura, Pinscher enano',
  'italian-greyhound':
    "Italienisches Windspiel, Windspiel, Petit lévrier italien, Levrette d'Italie, Galgo italiano, Pequeño lebrel italiano",
  'great-pyrenees':
    'Pyrenäenberghund, Chien de montagne des Pyrénées, Montaña de los Pirineos, Gran Pirineo',
  'portuguese-water-dog':
    "Portugiesischer Wasserhund, Chien d'eau portugais, Perro de agua portugués",
  'spanish-water-dog': "Spanischer Wasserhund, Chien d'eau espagnol, Perro de agua español",
  'lagotto-romagnolo': "Wasserhund der Romagna, Chien d'eau romagnol, Perro de agua de Romaña",
  'old-english-sheepdog':
    'Altenglischer Schäferhund, Berger anglais ancestral, Antiguo pastor inglés, Viejo pastor inglés',
  pekingese: 'Pekinese, Pékinois, Pekinés, Pequinés',
  'irish-wolfhound': 'Irischer Wolfshund, Lévrier irlandais, Lobero irlandés, Lebrel irlandés',
  bloodhound: 'Bluthund, Chien de Saint-Hubert, Perro de San Huberto, Sabueso de San Huberto',
  'white-swiss-shepherd':
    'Weißer Schweizer Schäferhund, Weißer Schäferhund, Berger blanc, Pastor blanco suizo, Pastor suizo',
  'miniature-american-shepherd': 'Berger américain miniature, Pastor americano miniatura',
  'standard-schnauzer': 'Schnauzer moyen, Schnauzer mediano',
  'giant-schnauzer': 'Schnauzer géant, Schnauzer gigante',
  'afghan-hound': 'Afghanischer Windhund, Afghane, Lévrier afghan, Galgo afgano, Lebrel afgano',
  'galgo-espanol': 'Spanischer Windhund, Lévrier espagnol',
  'dogue-de-bordeaux': 'Bordeauxdogge, Dogo de Burdeos',
  'dogo-argentino': 'Argentinische Dogge, Dogue argentin',
  'tibetan-mastiff': 'Tibetdogge, Dogue du Tibet, Mastín tibetano, Dogo del Tíbet',
  'tibetan-terrier': 'Tibet Terrier, Terrier tibétain, Terrier tibetano',
  'neapolitan-mastiff': 'Mâtin de Naples, Mâtin napolitain, Mastín napolitano',
  'spanish-mastiff': 'Spanischer Mastiff, Mâtin espagnol, Mastín',
  'bearded-collie': 'Bartcollie, Colley barbu, Collie barbudo',
  'czechoslovakian-wolfdog':
    'Tschechoslowakischer Wolfhund, Chien-loup tchécoslovaque, Perro lobo checoslovaco',
  'dutch-shepherd': 'Holländischer Schäferhund, Berger hollandais, Pastor holandés',
  'caucasian-shepherd': 'Kaukasischer Owtscharka, Berger du Caucase, Pastor del Cáucaso',
  'anatolian-shepherd': "Anatolischer Hirtenhund, Berger d'Anatolie, Pastor de Anatolia",
  'catalan-sheepdog': 'Katalanischer Schäferhund, Berger catalan, Pastor catalán',
  'pyrenean-shepherd': 'Pyrenäen-Schäferhund, Berger des Pyrénées, Pastor de los Pirineos',
  'greater-swiss-mountain-dog':
    'Großer Schweizer Sennenhund, Grand bouvier suisse, Gran boyero suizo',
  'entlebucher-mountain-dog': "Entlebucher Sennenhund, Bouvier de l'Entlebuch, Boyero de Entlebuch",
  'chinese-crested': 'Chinesischer Schopfhund, Chien chinois à crête, Crestado chino',
  'german-spitz': 'Deutscher Spitz, Spitz allemand, Spitz alemán',
  'japanese-spitz': 'Japan-Spitz, Spitz japonais, Spitz japonés',
  'german-wirehaired-pointer': 'Drahthaar, Braco alemán de pelo duro',
  'flat-coated-retriever': 'Retriever à poil plat, Retriever de pelo liso',
  pointer: 'Englischer Pointer, Pointer anglais, Pointer inglés',
  leonberger: 'Leonberg',
};
