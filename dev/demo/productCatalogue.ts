import type { NewProduct } from '@island-ride/core/store';
import { gingerBeer, pepperSauce, rum, sorrel } from './productPictures/bottles';
import {
  batikShirt,
  batikTote,
  batikWrap,
  coalPot,
  coconutSoap,
  mugs,
  necklace,
  strawHat,
  waterJug,
} from './productPictures/crafts';
import { bushTea, guavaCheese, honey, mangoChutney, sugarCakes } from './productPictures/pantry';

export const DEMO_PRODUCTS: (NewProduct & { draw: () => string })[] = [
  {
    name: 'Nevis wildflower honey',
    category: 'Pantry',
    price: '32.00',
    stock: 40,
    draw: honey,
    description:
      'Raw honey from hives in Gingerland, where the bees work mango and coconut blossom. 340 g.',
  },
  {
    name: 'Hibiscus batik wrap',
    category: 'Batik',
    price: '135.00',
    stock: 18,
    draw: batikWrap,
    description:
      'Light cotton, waxed and dyed by hand in Old Road. Wear it as a skirt, a dress or a shawl. 180 × 110 cm.',
  },
  {
    name: 'Aged cane rum',
    category: 'Drinks',
    price: '95.00',
    stock: 30,
    draw: rum,
    description:
      'Five years in oak, with molasses and nutmeg on the finish. 750 ml, 40%. For adults only: have your ID ready.',
  },
  {
    name: 'Scotch bonnet pepper sauce',
    category: 'Pantry',
    price: '18.00',
    stock: 60,
    draw: pepperSauce,
    description:
      'Red peppers, thyme and green papaya. A few drops are enough for a plate of saltfish. 150 ml.',
  },
  {
    name: 'Red clay water jug',
    category: 'Pottery',
    price: '120.00',
    stock: 4,
    draw: waterJug,
    description:
      'The old "monkey jar" of Nevis kitchens. Its unglazed clay keeps two litres of water cool.',
  },
  {
    name: 'Guava cheese',
    category: 'Pantry',
    price: '14.00',
    stock: 45,
    draw: guavaCheese,
    description:
      'No cheese at all: ripe guavas boiled down with cane sugar and cinnamon. Box of 12 squares.',
  },
  {
    name: 'Plaited straw hat',
    category: 'Crafts',
    price: '68.00',
    stock: 22,
    draw: strawHat,
    description:
      'A wide brim for the beach or the ferry, with a cord inside to fit it to your head.',
  },
  {
    name: 'Turtle batik tote',
    category: 'Batik',
    price: '85.00',
    stock: 25,
    draw: batikTote,
    description:
      'Lined canvas with an inside pocket, printed with the turtles that nest at Keys Beach.',
  },
  {
    name: 'Spiced sorrel',
    category: 'Drinks',
    price: '16.00',
    stock: 36,
    draw: sorrel,
    description:
      'The Christmas drink, all year: sorrel steeped with clove and ginger. No alcohol. 750 ml.',
  },
  {
    name: 'Sea-glaze mugs, set of 2',
    category: 'Pottery',
    price: '76.00',
    stock: 14,
    draw: mugs,
    description:
      'Local clay dipped in two blues, one for the Atlantic and one for the Caribbean. 350 ml each.',
  },
  {
    name: 'Mango chutney',
    category: 'Pantry',
    price: '22.00',
    stock: 34,
    draw: mangoChutney,
    description:
      'Nevis mangoes with tamarind and a little heat. Good with curry goat or cheese. 300 g.',
  },
  {
    name: 'Sea glass necklace',
    category: 'Crafts',
    price: '110.00',
    stock: 9,
    draw: necklace,
    description:
      'Three pieces gathered on the Atlantic shore, on a 45 cm silver chain. No two are alike.',
  },
  {
    name: 'Indigo batik shirt',
    category: 'Batik',
    price: '160.00',
    stock: 12,
    draw: batikShirt,
    description: 'Cool cotton with a leaf print and coconut-shell buttons. A loose cut, in size L.',
  },
  {
    name: 'Coconut sugar cakes',
    category: 'Pantry',
    price: '12.00',
    stock: 50,
    draw: sugarCakes,
    description:
      'Grated coconut, sugar and ginger, as sold at the Saturday market in Basseterre. Bag of 6.',
  },
  {
    name: 'Ginger beer, 2 bottles',
    category: 'Drinks',
    price: '15.00',
    stock: 48,
    draw: gingerBeer,
    description: 'Brewed from fresh root and lime, cloudy and fiery. No alcohol. 330 ml each.',
  },
  {
    name: 'Newcastle coal pot',
    category: 'Pottery',
    price: '145.00',
    stock: 7,
    draw: coalPot,
    description:
      'A clay charcoal stove for roast corn, breadfruit or a pot of goat water. 30 cm across.',
  },
  {
    name: 'Lemongrass bush tea',
    category: 'Pantry',
    price: '17.50',
    stock: 38,
    draw: bushTea,
    description: 'Lemongrass, basil and bay leaf, dried in the sun. Loose leaf, for about 30 cups.',
  },
  {
    name: 'Coconut oil soap, 3 bars',
    category: 'Crafts',
    price: '36.00',
    stock: 28,
    draw: coconutSoap,
    description: 'One each of aloe, turmeric and plain coconut, cut by hand and tied with twine.',
  },
];
