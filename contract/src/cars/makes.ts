const MAKES = `
  Abarth, AC, Acura, Alfa Romeo, Allard, Alpina, Alpine, Alvis, AMC, Amphicar, Apollo, Ariel,
  Aston Martin, Auburn, Audi, Austin, Austin-Healey, Auto Union, Autobianchi, Autozam, BAC, Barkas,
  Bedford, Bentley, Berliet, Bizzarrini, BMW, Borgward, Brabham, Brabus, Bristol, BRM, Bugatti,
  Buick, BYD, Cadillac, Case IH, Caterham, Caterpillar, Chaparral, Checker, Chery, Chevrolet,
  Chrysler, Citroën, Claas, Cord, Cupra, Czinger, Dacia, Daewoo, DAF, Daihatsu, Daimler, Dallara,
  Datsun, De Tomaso, Delage, Delahaye, DeLorean, DeSoto, Deutz-Fahr, DKW, Dodge, Donkervoort, DS,
  Ducati, Duesenberg, Edsel, Facel Vega, Fendt, Ferrari, Fiat, Fisker, Foden, Ford, Freightliner,
  FSO, GAZ, Geely, Genesis, Ginetta, GMC, Goggomobil, Gordon Murray Automotive, Gumpert, Hanomag,
  Harley-Davidson, Hennessey, Hillman, Hino, Hispano-Suiza, Holden, Honda, Hongqi, Horch, Hudson,
  Humber, Hummer, Hyundai, Ineos, Infiniti, Innocenti, International, Iso, Isuzu, Iveco, Jaguar,
  JCB, Jeep, Jensen, John Deere, Kaiser, Kamaz, Kawasaki, Kenworth, Kia, Koenigsegg, Komatsu, KTM,
  Kubota, Lada, Lagonda, Lamborghini, Lancia, Land Rover, Lexus, Leyland, Liebherr, Ligier, Lincoln,
  Lola, Lotus, Lucid, Mack, Magirus, Mahindra, MAN, Marcos, Maserati, Massey Ferguson, Matra,
  Maybach, Mazda, McLaren, McMurtry, Mercedes-AMG, Mercedes-Benz, Mercedes-Maybach, Mercury,
  Messerschmitt, MG, Mini, Mitsubishi, Mitsuoka, Morgan, Morris, Moskvitch, Nash, New Holland, Nio,
  Nissan, Noble, NSU, Oldsmobile, Opel, Oshkosh, Packard, Pagani, Panhard, Panoz, Pegaso, Peterbilt,
  Peugeot, Piaggio, Pierce-Arrow, Pininfarina, Plymouth, Polestar, Pontiac, Porsche, Proton, Ram,
  Reliant, Renault, Riley, Rimac, Rivian, Rolls-Royce, Rover, RUF, Saab, Saleen, Saturn, Sauber,
  Scania, Scion, SEAT, Setra, Shelby, Simca, Singer, Škoda, Smart, Spyker, SsangYong, SSC, Steyr,
  Studebaker, Stutz, Subaru, Sunbeam, Suzuki, Talbot, Tata, Tatra, Tesla, Toyota, Trabant, Triumph,
  Tucker, TVR, Tyrrell, UAZ, Vauxhall, Vector, Venturi, Vespa, Volkswagen, Volvo, Wartburg,
  Western Star, Wiesmann, Willys, Wolseley, Xiaomi, Yamaha, Yugo, Zastava, Zenvo, ZIL`;

/** Makers of real vehicles. A car's make is free text: these are only offered and recognized. */
export const CAR_MAKES: readonly string[] = MAKES.split(",").map((make) => make.trim());
