import Bean from 'lucide-react-native/icons/bean';
import Droplet from 'lucide-react-native/icons/droplet';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import Flower from 'lucide-react-native/icons/flower';
import Grip from 'lucide-react-native/icons/grip';
import LeafyGreen from 'lucide-react-native/icons/leafy-green';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import Shell from 'lucide-react-native/icons/shell';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Sprout from 'lucide-react-native/icons/sprout';
import Wheat from 'lucide-react-native/icons/wheat';
import Wine from 'lucide-react-native/icons/wine';

/** The nine FDA allergens, then the remainder of the EU and UK fourteen. */
export const allergenIcons = {
  milk: Milk,
  egg: Egg,
  fish: Fish,
  shellfish: Shrimp,
  tree_nut: Nut,
  peanut: Bean,
  wheat: Wheat,
  soy: Sprout,
  sesame: Grip,
  gluten: Wheat,
  celery: LeafyGreen,
  mustard: Droplet,
  lupin: Flower,
  mollusc: Shell,
  sulphite: Wine,
};

export type Allergen = keyof typeof allergenIcons;

export const ALLERGENS = Object.keys(allergenIcons) as Allergen[];
